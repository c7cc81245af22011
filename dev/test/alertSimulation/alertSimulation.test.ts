import { sendMorningIfDue } from '@kkachi/server/alerts/morning.ts';
import { range } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { MINUTE_MS } from './checkedDevice';
import { createDeviceActions } from './deviceActions';
import { createPostActions, publishPost } from './postActions';
import { type Simulation, START_TIME, startSimulation } from './simulation';
import { createStudentActions } from './studentActions';

const SEED_COUNT = Number(process.env.ALERT_SEED_COUNT ?? 1);
const DAY_COUNT = 30;
const MINUTES_PER_DAY = 24 * 60;
const MORNING_MINUTE = 9 * 60;

const simulateDay = async (simulation: Simulation, dayIndex: number) => {
  const { clock, random, devices, model, getContext } = simulation;
  const actions = [
    ...createPostActions(simulation),
    ...createStudentActions(simulation),
    ...createDeviceActions(simulation),
  ];

  // On a third of the days the server restarts, and its worker is down until 09:30, 15:00 or midnight.
  let workerStartMinute = 0;
  if (random.drawBoolean(0.33)) {
    workerStartMinute = random.pickItem([9.5, 15, 24]) * 60;
    await simulation.restartServer();
  }

  let minute = 1 + random.drawInteger(60);
  while (minute < MINUTES_PER_DAY) {
    clock.time = START_TIME + (dayIndex * MINUTES_PER_DAY + minute) * MINUTE_MS;
    for (const { phone } of devices) phone.fireDueTriggers();
    if (minute >= workerStartMinute) {
      // Two workers run it concurrently.
      await Promise.all([sendMorningIfDue(getContext()), sendMorningIfDue(getContext())]);
      model.runMorningJob(clock.time);
    }

    clock.time += 1;
    const runAction = random.pickWeightedItem(actions);
    await runAction();

    // Actions are more frequent around 09:00, where triggers, the morning job and syncs race.
    const isNearMorning = Math.abs(minute - MORNING_MINUTE) < 90;
    minute += 1 + random.drawInteger(isNearMorning ? 20 : 110);
  }
  for (const device of devices) device.checkTodaysReminders();
};

const deliveries: string[] = [];
const ledgerKeys: string[] = [];

// If no seed produced a kind of alert, the run proves nothing about that kind.
afterAll(() => {
  expect(new Set(deliveries)).toEqual(
    new Set(['reminder by trigger', 'reminder by sync', 'moved by sync', 'post by sync']),
  );
  expect(ledgerKeys).toContainEqual(expect.stringContaining('lastDay'));
});

test.each(range(1, SEED_COUNT + 1))(
  'in 30 days no device repeats an alert, misses one that it synced, or shows one after a synced cancellation (seed %i)',
  { timeout: 300_000 },
  async (seed) => {
    const simulation = await startSimulation(seed);
    onTestFinished(simulation.stop);
    const { devices, students } = simulation;

    await publishPost(simulation);
    for (const dayIndex of range(DAY_COUNT)) await simulateDay(simulation, dayIndex);

    deliveries.push(...devices.flatMap((device) => device.deliveries));
    ledgerKeys.push(...students.flatMap(({ ledger }) => [...ledger.keys()]));
    expect(devices.map((device) => device.violations)).toEqual([[], [], [], []]);
  },
);
