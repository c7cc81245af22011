import { addBoard } from './records';
import type { TestServer } from './testServer';

/** A new student who follows `count` new boards. */
export const addFollower = async (server: TestServer, count = 1) => {
  const student = await server.addStudent();
  const follow = (boardId: string) => student.api('PUT /subscriptions/{boardId}', { params: { boardId } });
  const boards = await Promise.all(Array.from({ length: count }, () => addBoard(server.context)));
  await Promise.all(boards.map(follow));
  const feed = async (query = {}) => (await student.api('GET /announcements', { query })).items.map((item) => item.id);
  return { ...student, boards, follow, feed };
};
