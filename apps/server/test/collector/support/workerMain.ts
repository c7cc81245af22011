import { once } from 'node:events';

import { collectorJobs } from '../../../src/collector/jobs';
import { openContext } from '../../../src/context';
import { startWorker } from '../../../src/jobs/startWorker';
import { readSettings } from '../../../src/settings';
import { testEnvironment, testPorts } from '../../support/testServer';
import { namedHostsPolicy } from './namedHostsPolicy';
import type { WorkerOrders } from './workerProcess';

const [{ environment, clock, policy, everyLane }] = (await once(process, 'message')) as [WorkerOrders];
process.on('disconnect', () => process.exit());

const context = await openContext(readSettings({ ...testEnvironment, ...environment }), {
  ...testPorts,
  now: () => new Date(clock.from + (Date.now() - clock.startedAt) * clock.speed),
  fetchPolicy: { ...namedHostsPolicy, ...policy },
});
await startWorker(context, everyLane ? undefined : [collectorJobs]);
process.on('message', () => process.send!(process.resourceUsage().maxRSS));
process.send!('started');
