import closeWithGrace from 'close-with-grace';

import { readSettings } from '../../src/settings';
import { startServer } from '../../src/startServer';
import { testPorts } from '../support/testServer';

const { environment, time } = JSON.parse(process.argv[2]!);
process.on('disconnect', () => process.exit());

const server = await startServer(readSettings(environment), { ...testPorts, now: () => new Date(time) });
closeWithGrace({ delay: 60_000 }, async ({ err }) => {
  if (err) throw err;
  await server.stop();
});
process.send!({ port: server.port });
