import { endOfKstDay, kstDay } from '@kkachi/rules';

import { expect, test } from '../support';
import { getBadge, getRow } from '../support/feedPage';
import { createDeadlinePost } from '../support/postDrafts';

const RED = 'rgb(212, 42, 63)';
const AMBER = 'rgb(255, 227, 168)';
const ACCENT_TINT = 'rgb(230, 246, 245)';
const TRANSPARENT = 'rgba(0, 0, 0, 0)';

const BADGES = [
  { daysLeft: -1, text: 'Closed', background: TRANSPARENT },
  { daysLeft: 0, text: 'D-day', background: RED },
  { daysLeft: 3, text: 'D-3', background: RED },
  { daysLeft: 4, text: 'D-4', background: AMBER },
  { daysLeft: 7, text: 'D-7', background: AMBER },
  { daysLeft: 8, text: 'D-8', background: ACCENT_TINT },
];

for (const timezoneId of ['Asia/Seoul', 'America/Los_Angeles']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('acceptance check 4: a deadline in two days reads D-2 in red', async ({ page, phone, campus, addStudent }) => {
      const board = await campus.addBoard({ posts: [createDeadlinePost(2, '멘토 모집')] });
      await phone.launch(await addStudent({ follows: [board] }));

      await expect(getBadge(page, '멘토')).toHaveText('D-2');
      await expect(getBadge(page, '멘토')).toHaveCSS('background-color', RED);
      await expect(page.getByRole('button', { name: /멘토 모집.*closes in 2 days/ })).toBeVisible();
    });

    test('the badge changes colour at each urgency boundary', async ({ page, phone, campus, addStudent }) => {
      const posts = BADGES.map(({ daysLeft }) => createDeadlinePost(daysLeft, `모집 <${daysLeft}>`, '00:01'));
      await phone.launch(await addStudent({ follows: [await campus.addBoard({ posts })] }));

      for (const { daysLeft, text, background } of BADGES) {
        await expect(getBadge(page, `<${daysLeft}>`)).toHaveText(text);
        await expect(getBadge(page, `<${daysLeft}>`)).toHaveCSS('background-color', background);
      }
    });

    test('the badge rolls over at midnight KST', async ({ page, phone, campus, addStudent }) => {
      const board = await campus.addBoard({ posts: [createDeadlinePost(1, '멘토 모집')] });
      await page.clock.install({ time: endOfKstDay(kstDay(Date.now())).getTime() - 600_000 });
      await phone.launch(await addStudent({ follows: [board] }));
      await expect(getBadge(page, '멘토')).toHaveText('D-1');

      await page.clock.fastForward('10:01');
      await expect(getBadge(page, '멘토')).toHaveText('D-day');
    });
  });
}

test('a post without a deadline has no badge', async ({ page, phone, campus, addStudent }) => {
  await phone.launch(await addStudent({ follows: [await campus.addBoard({ posts: [{ title: '승강기 점검' }] })] }));

  await expect(getRow(page, '승강기')).toBeVisible();
  await expect(getBadge(page, '승강기')).toHaveCount(0);
});
