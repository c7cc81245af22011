import type { ApiClient } from '@kkachi/api';
import { openSession } from '@kkachi/server/accounts/sessions.ts';
import { users } from '@kkachi/server/db/schema/accounts.ts';
import { readSettings } from '@kkachi/server/settings.ts';
import { startServer } from '@kkachi/server/startServer.ts';
import { createScratchDatabase } from '@kkachi/server/test/support/databases.ts';
import { addBoard } from '@kkachi/server/test/support/records.ts';
import { clientFor, testEnvironment, testPorts } from '@kkachi/server/test/support/testServer.ts';

import { createCheckedDevice, MINUTE_MS } from './checkedDevice';
import { createModel, createStudentState } from './model';
import { createRandom } from './random';

export const START_TIME = Date.parse('2027-03-01T00:00+09:00');
export const BOARD_IDS = ['board-a', 'board-b', 'board-c'];
const AUTH_SUBJECTS = ['student-a', 'student-b'];
const DEVICE_CLOCK_SKEW_MINUTES = [0, 7, -200, 540];

/** Starts the real server on a scratch database, with two students who have two devices each. */
export const startSimulation = async (seed: number) => {
  const random = createRandom(seed);
  const clock = { time: START_TIME };
  const database = await createScratchDatabase();
  const settings = readSettings({ ...testEnvironment, DATABASE_URL: database.url });
  const ports = { ...testPorts, now: () => new Date(clock.time) };
  let server = await startServer(settings, ports);

  // The port changes at each restart, so the client reads it at each call.
  const createSessionApi = async (userId: string): Promise<ApiClient> => {
    const token = await openSession(server.context, userId);
    return (route, ...request) => clientFor(`http://127.0.0.1:${server.port}`, token)(route, ...request);
  };

  for (const id of BOARD_IDS) await addBoard(server.context, { id });

  const students = [];
  for (const authSubject of AUTH_SUBJECTS) {
    const [{ id }] = await server.context.db
      .insert(users)
      .values({ provider: 'kakao', authSubject, createdAt: ports.now() })
      .returning();
    students.push({ id, api: await createSessionApi(id), ...createStudentState() });
  }
  const model = createModel(students);

  const devices = [];
  for (const [index, skewMinutes] of DEVICE_CLOCK_SKEW_MINUTES.entries()) {
    const student = students[index % students.length];
    const device = createCheckedDevice({ clock, random, model });
    device.phone.shiftClock(skewMinutes * MINUTE_MS);
    await device.signIn(student, await createSessionApi(student.id));
    devices.push(device);
  }

  return {
    clock,
    random,
    students,
    model,
    devices,
    createSessionApi,
    getContext: () => server.context,
    restartServer: async () => {
      await server.stop();
      server = await startServer(settings, ports);
    },
    stop: async () => {
      await server.stop();
      await database.drop();
    },
  };
};

export type Simulation = Awaited<ReturnType<typeof startSimulation>>;

/** An action changes the real system and the model alike. Its weight is its relative frequency. */
export type WeightedAction = [weight: number, action: () => unknown];
