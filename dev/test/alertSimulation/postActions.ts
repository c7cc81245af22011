import { addDays, kstDay, kstInstant } from '@kkachi/rules';
import { sendNewsAlerts } from '@kkachi/server/alerts/news.ts';
import { searchColumns } from '@kkachi/server/search/searchColumns.ts';
import { addAnnouncement, updateAnnouncement } from '@kkachi/server/test/support/records.ts';

import type { Post, StudentState } from './model';
import { BOARD_IDS, type Simulation, type WeightedAction } from './simulation';

export const WORDS = ['장학', '인턴', '축제', '수강'];
const CLOSING_TIMES = ['08:00', '17:00', '23:59:59.999', '23:59:59.999'];

export const drawDeadline = ({ clock, random }: Simulation) =>
  kstInstant(addDays(kstDay(clock.time), random.drawInteger(11)), random.pickItem(CLOSING_TIMES)).getTime();

export const pickRecentPost = ({ model, random }: Simulation, count = 25) => random.pickItem(model.posts.slice(-count));

/** Falls back to a recent post while `savedItems` is empty. */
export const pickSavedPost = (simulation: Simulation, { savedItems }: StudentState) => {
  const savedPosts = simulation.model.posts.filter(({ id }) => savedItems.has(id));
  return savedPosts.length > 0 ? simulation.random.pickItem(savedPosts.slice(-8)) : pickRecentPost(simulation);
};

const runNewsJob = async ({ clock, model, getContext }: Simulation, changedPost: Post) => {
  // Two workers run it concurrently.
  await Promise.all([sendNewsAlerts(getContext()), sendNewsAlerts(getContext())]);
  model.runNewsJob(changedPost, clock.time);
};

export const publishPost = async (simulation: Simulation, overrides: Partial<Post> = {}) => {
  const { clock, random, model, getContext } = simulation;
  const fields = {
    boardId: random.pickItem(BOARD_IDS),
    text: random.pickItem(WORDS),
    deadline: drawDeadline(simulation),
    repostKey: `notice-${clock.time}`,
    backfilled: random.drawBoolean(0.1),
    firstSeenAt: clock.time,
    ...overrides,
  };
  const id = await addAnnouncement(getContext(), fields.boardId, {
    title: fields.text,
    repostKey: fields.repostKey,
    backfilled: fields.backfilled,
    deadlineAt: new Date(fields.deadline),
  });
  const post = { ...fields, id };
  model.posts.push(post);
  await runNewsJob(simulation, post);
};

export const createPostActions = (simulation: Simulation): WeightedAction[] => {
  const { clock, random, model, students, getContext } = simulation;

  const publishRepost = async () => {
    const { repostKey, text, deadline } = pickRecentPost(simulation, 4);
    const usedBoardIds = model.posts.filter((post) => post.repostKey === repostKey).map((post) => post.boardId);
    const boardId = BOARD_IDS.find((id) => !usedBoardIds.includes(id));
    if (boardId) await publishPost(simulation, { repostKey, text, deadline, boardId });
  };

  const appendText = async () => {
    const post = pickRecentPost(simulation, 5);
    post.text += ` ${random.pickItem(WORDS)}`;
    await updateAnnouncement(getContext(), post.id, searchColumns({ title: '', body: post.text, posters: [] }));
    await runNewsJob(simulation, post);
  };

  const hidePost = async () => {
    const post = pickSavedPost(simulation, random.pickItem(students));
    post.hidden = true;
    await updateAnnouncement(getContext(), post.id, { hidden: true });
    await runNewsJob(simulation, post);
  };

  const moveDeadline = async () => {
    const post = pickSavedPost(simulation, random.pickItem(students));
    const previousDeadline = post.deadline;
    post.deadline = drawDeadline(simulation);
    if (post.deadline === previousDeadline) return;
    post.deadlineChange = { changedAt: clock.time, previousDeadline };
    await updateAnnouncement(getContext(), post.id, {
      deadlineAt: new Date(post.deadline),
      previousDeadlineAt: new Date(previousDeadline),
      deadlineMovedAt: new Date(clock.time),
    });
    await runNewsJob(simulation, post);
  };

  return [
    [10, () => publishPost(simulation)],
    [2, publishRepost],
    [2, appendText],
    [1, hidePost],
    [6, moveDeadline],
  ];
};
