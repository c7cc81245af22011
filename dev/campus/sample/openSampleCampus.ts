import { addDays, type KstDay, kstDay } from '@kkachi/rules';

import type { DevNotes } from '../../stack/devDatabase';
import { type Campus, type CampusPost, createCampus } from '../campus';
import { paragraphs } from '../pages';
import { plainPoster } from '../plainPoster';
import { sampleBoards } from './boards';

const SUBJECTS = [
  '성적우수 장학금 신청 안내',
  '현장실습 인턴 모집',
  '졸업 요건 확인 안내',
  '아이디어 공모전 참가자 모집',
  '선배 초청 특강',
  '사무실 운영 시간 변경',
];

export const openSampleCampus = async (notes: DevNotes, now: () => Date = () => new Date()): Promise<Campus> => {
  const [firstDay = kstDay(now())] = await notes.read<KstDay>('firstDay');
  await notes.write('firstDay', '', firstDay);
  const posts = sampleBoards.flatMap((board, b) =>
    SUBJECTS.map((subject, s) => ({
      id: b * 100 + s + 1,
      boardId: board.id,
      title: `${board.name} ${subject}`,
      html: paragraphs(
        `${subject}입니다.\n\n신청기간: ~ ${addDays(firstDay, (b + s * 3) % 12).replaceAll('-', '. ')}. 17:00까지\n문의: ${board.id}@example.com, 02-000-0000\nhttps://example.com/apply`,
      ),
      postedOn: addDays(firstDay, -((b + s) % 6) * 2),
      pinned: false,
      images: s === 3 ? ['a.png', 'b.png'] : [],
      files: s === 0 ? [{ name: '신청서.png', asset: 'a.png' }] : [],
    })),
  );
  return createCampus({
    now,
    content: {
      boards: sampleBoards,
      postsUntil: () => posts,
      findAsset: (name) => plainPoster({ lines: ['아이디어 공모전', name] }),
    },
    log: { posts: await notes.read<CampusPost>('post'), save: (post) => notes.write('post', post.id, post) },
  });
};
