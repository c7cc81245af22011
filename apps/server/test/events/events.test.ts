import { randomUUID } from 'node:crypto';
import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';

import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { openSession } from '../../src/accounts/sessions';
import { createEventStreams } from '../../src/events/eventStreams';
import { openEventStream } from '../support/eventStream';
import { addFollower } from '../support/follower';
import { addAnnouncement, addBoard, updateAnnouncement } from '../support/records';
import { clientFor, startTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const post = (boardId, fields) => addAnnouncement(server.context, boardId, fields);
const postsHint = (boardId, fields) => ({ type: 'posts', boardId, arrived: [], changed: [], ...fields });
const postsHints = (stream) => stream.hints().filter((hint) => hint.type === 'posts');

test('opens with a heartbeat, uncompressed', async () => {
  const stream = await openEventStream(server.url, (await server.addStudent()).token);
  expect(stream.text).toBe('event: heartbeat\ndata: {}\n\n');
  expect(stream.headers.get('content-type')).toBe('text/event-stream');
  expect(stream.headers.has('content-encoding')).toBe(false);
});

test('tells of the boards that are followed at that moment', async () => {
  const {
    api,
    token,
    follow,
    boards: [dropped],
  } = await addFollower(server);
  const added = await addBoard(server.context);
  const stream = await openEventStream(server.url, token);
  await api('DELETE /subscriptions/{boardId}', { params: { boardId: dropped } });
  await follow(added);

  await post(dropped);
  const id = await post(added, { topics: ['event'] });
  await waitUntil(() => expect(postsHints(stream)).toHaveLength(1));
  await updateAnnouncement(server.context, id, { hidden: true });

  await waitUntil(() =>
    expect(postsHints(stream)).toEqual([
      postsHint(added, { arrived: [{ id, topics: ['event'] }] }),
      postsHint(added, { changed: [id] }),
    ]),
  );
});

test('a first collection’s old post is a change and not an arrival', async () => {
  const {
    token,
    boards: [board],
  } = await addFollower(server);
  const stream = await openEventStream(server.url, token);
  const id = await post(board, { backfilled: true, postedAt: new Date('2027-02-01') });

  await waitUntil(() => expect(postsHints(stream)).toEqual([postsHint(board, { changed: [id] })]));
});

test('a student’s writes reach all of their devices and nobody else', async () => {
  const [{ api, id, token }, other] = [await server.addStudent(), await server.addStudent()];
  const tokens = [token, await openSession(server.context, id), other.token];
  const [phone, tablet, others] = await Promise.all(tokens.map((token) => openEventStream(server.url, token)));

  await api('PUT /subscriptions/{boardId}', { params: { boardId: await addBoard(server.context) } });
  await api('PUT /reads', { body: { ids: ['1'] } });
  await other.api('PUT /reads/through', { body: { items: [] } });

  const mine = [{ type: 'boards' }, { type: 'reads' }];
  await waitUntil(() =>
    expect([phone.hints(), tablet.hints(), others.hints()]).toEqual([mine, mine, [{ type: 'reads' }]]),
  );
});

test('signing out ends that session’s stream and no other', async () => {
  const { id, token } = await server.addStudent();
  const leaving = await openSession(server.context, id);
  const [kept, revoked] = [await openEventStream(server.url, token), await openEventStream(server.url, leaving)];

  await clientFor(server.url, leaving)('POST /auth/logout');
  await waitUntil(() => expect(revoked.ended).toBe(true));
  expect(kept.ended).toBe(false);
});

test('an account’s seventeenth stream ends its oldest', async () => {
  const { token } = await server.addStudent();
  const streams = [];
  while (streams.length < 17) streams.push(await openEventStream(server.url, token));

  await waitUntil(() => expect(streams.filter((stream) => stream.ended)).toEqual([streams[0]]));
});

test('a HEAD request gets the headers without holding a stream open', async () => {
  const { token } = await server.addStudent();
  const response = await fetch(`${server.url}/events`, {
    method: 'HEAD',
    headers: { authorization: `Bearer ${token}` },
  });

  expect(response.headers.get('content-type')).toBe('text/event-stream');
});

test('a stream ends if its session was revoked between authentication and opening', async () => {
  const streams = createEventStreams(server.context);
  onTestFinished(streams.close);
  const revokedSession = { userId: (await server.addStudent()).id, sessionId: randomUUID() };
  const response = new ServerResponse(new IncomingMessage(new Socket()));

  await streams.open(revokedSession, response);

  expect(response.writableEnded).toBe(true);
});
