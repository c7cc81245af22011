import { ALERT_SCOPES, KEYWORD_SCOPES, LEAD_DAYS } from '@kkachi/api';

import { drawDeadline, pickRecentPost, pickSavedPost, WORDS } from './postActions';
import { BOARD_IDS, type Simulation, type WeightedAction } from './simulation';

/** These use a session of their own, so a device learns of them only when it next syncs. */
export const createStudentActions = (simulation: Simulation): WeightedAction[] => {
  const { clock, random, students } = simulation;

  const putSavedItem = async ({ api, savedItems }, post, body) => {
    if (post.hidden) return;
    await api('PUT /saved/{id}', { params: { id: post.id }, body });
    savedItems.set(post.id, { savedAt: clock.time, ...savedItems.get(post.id), ...body });
  };

  const savePost = (student) => putSavedItem(student, pickRecentPost(simulation), {});

  const setApplied = (student) =>
    putSavedItem(student, pickSavedPost(simulation, student), { applied: random.drawBoolean(0.5) });

  const setOwnDeadline = (student) => {
    const ownDeadlineAt = new Date(drawDeadline(simulation)).toISOString();
    return putSavedItem(student, pickSavedPost(simulation, student), { ownDeadlineAt });
  };

  const unsavePost = async (student) => {
    const { id } = pickSavedPost(simulation, student);
    await student.api('DELETE /saved/{id}', { params: { id } });
    student.savedItems.delete(id);
  };

  const changeSettings = async (student) => {
    student.settings = {
      alertsEnabled: random.drawBoolean(0.875),
      alertLeadDays: LEAD_DAYS.filter(() => random.drawBoolean(0.67)),
      alertScope: random.pickItem(ALERT_SCOPES),
    };
    await student.api('PUT /me/settings', { body: student.settings });
  };

  const followBoard = async ({ api, followedBoardIds }) => {
    const boardId = random.pickItem(BOARD_IDS);
    await api('PUT /subscriptions/{boardId}', { params: { boardId } });
    followedBoardIds.add(boardId);
  };

  const unfollowBoard = async ({ api, followedBoardIds, bells }) => {
    const boardId = random.pickItem(BOARD_IDS);
    await api('DELETE /subscriptions/{boardId}', { params: { boardId } });
    followedBoardIds.delete(boardId);
    bells.delete(boardId);
  };

  const toggleBell = async ({ api, followedBoardIds, bells }) => {
    const boardId = random.pickItem(BOARD_IDS);
    if (bells.has(boardId)) {
      await api('DELETE /bells/{boardId}', { params: { boardId } });
      bells.delete(boardId);
    } else if (followedBoardIds.has(boardId)) {
      await api('PUT /bells/{boardId}', { params: { boardId } });
      bells.set(boardId, clock.time);
    }
  };

  const toggleKeyword = async ({ api, keywords }) => {
    const text = random.pickItem(WORDS);
    if (keywords.has(text)) {
      await api('DELETE /keywords/{id}', { params: { id: keywords.get(text).id } });
      keywords.delete(text);
    } else {
      const keyword = await api('PUT /keywords', { body: { text, scope: random.pickItem(KEYWORD_SCOPES) } });
      keywords.set(text, { ...keyword, createdAt: clock.time });
    }
  };

  return [
    [10, savePost],
    [3, unsavePost],
    [2, setApplied],
    [2, setOwnDeadline],
    [3, changeSettings],
    [2, followBoard],
    [1, unfollowBoard],
    [2, toggleBell],
    [2, toggleKeyword],
  ].map(([weight, action]) => [weight, () => action(random.pickItem(students))]);
};
