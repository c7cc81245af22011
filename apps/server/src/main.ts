import closeWithGrace from 'close-with-grace';

import { explainFailure } from './explainFailure';
import { productionPorts } from './ports';
import { readSettings, withEnvFile } from './settings';
import { startServer } from './startServer';

try {
  const { context, port, stop } = await startServer(readSettings(withEnvFile(process.env)), productionPorts);
  const { logger, settings } = context;
  closeWithGrace({ delay: 20_000, logger }, async ({ err, signal }) => {
    logger[err ? 'error' : 'info']({ signal, ...(err && { err }) }, 'stopping');
    await stop();
  });
  logger.info({ role: settings.ROLE, port }, 'started');
} catch (error) {
  console.error(explainFailure(error));
  process.exit(1);
}
