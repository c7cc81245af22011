import closeWithGrace from 'close-with-grace';

import { productionPorts } from './ports';
import { readSettings } from './settings';
import { startServer } from './startServer';

const server = await startServer(readSettings(process.env), productionPorts);
closeWithGrace({ delay: 20_000, logger: server.context.logger }, async () => server.stop());
