import { zip } from 'es-toolkit';

import { MINUTE_MS } from './checkedDevice';
import type { Simulation, WeightedAction } from './simulation';

// The last device's app stays closed for days at a time.
const DEVICE_USAGE_WEIGHTS = [10, 6, 3, 1];

export const createDeviceActions = ({ random, students, devices, createSessionApi }: Simulation): WeightedAction[] => {
  const pickDevice = () => random.pickWeightedItem(zip(DEVICE_USAGE_WEIGHTS, devices));

  const forceStopAndRelaunchApp = async () => {
    const device = pickDevice();
    device.phone.forceStopApp();
    await device.syncAlerts();
  };

  const switchAccount = async () => {
    const student = random.pickItem(students);
    await devices[1].signIn(student, await createSessionApi(student.id));
  };

  return [
    [24, () => pickDevice().syncAlerts()],
    [6, () => pickDevice().syncAlerts('GET /alerts')],
    [6, () => pickDevice().syncAlerts('POST /alerts/receipts')],
    [4, () => pickDevice().phone.restartApp()],
    [3, () => pickDevice().phone.shiftClock((random.drawInteger(31) - 15) * MINUTE_MS)],
    [2, forceStopAndRelaunchApp],
    [1, switchAccount],
  ];
};
