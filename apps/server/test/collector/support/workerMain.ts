import { once } from 'node:events';

import { openContext } from '../../../src/context';
import { startWorker } from '../../../src/jobs/startWorker';
import { readSettings } from '../../../src/settings';
import { testEnvironment, testPorts } from '../../support/testServer';
import { namedHostsPolicy } from './namedHostsPolicy';
import type { WorkerOptions } from './workerProcess';

const [{ environment, clock, policy }] = (await once(process, 'message')) as [WorkerOptions];
process.on('disconnect', () => process.exit());

const context = await openContext(readSettings({ ...testEnvironment, ...environment }), {
  ...testPorts,
  now: () => new Date(clock.startTime + (Date.now() - clock.realStartTime) * clock.speed),
  fetchPolicy: { ...namedHostsPolicy, ...policy },
});
await startWorker(context);
process.on('message', () => process.send!(process.resourceUsage().maxRSS));
process.send!('started');
