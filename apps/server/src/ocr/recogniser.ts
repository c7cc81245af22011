// The entry point of the process that reads posters. `posterReader.ts` starts it.
import { createRequire } from 'node:module';
import { dirname } from 'node:path';

import { createWorker, OEM } from 'tesseract.js';

import type { RecogniserReply, RecogniserRequest } from './posterReader';
import { preparePages } from './preparePages';
import { settleReading } from './settleReading';
import { tidyReading } from './tidyReading';

const MEMORY_CHECK_MS = 100;

const reply = (message: RecogniserReply): void => void process.send!(message);

process.on('disconnect', () => process.exit());
// Ctrl-C signals the whole process group. The parent stops this process during its own shutdown.
process.on('SIGINT', () => {});

// The package's default model splits Korean words.
const model = createRequire(import.meta.url).resolve('@tesseract.js-data/kor/4.0.0_best_int/kor.traineddata.gz');
const tesseract = await createWorker('kor', OEM.LSTM_ONLY, { langPath: dirname(model), cacheMethod: 'none' });
await tesseract.setParameters({ user_defined_dpi: '300' });

async function* readPages(image: Uint8Array): AsyncGenerator<string> {
  for await (const page of preparePages(image)) {
    const { data } = await tesseract.recognize(page, { rotateAuto: true }, { blocks: true });
    yield tidyReading((data.blocks ?? []).flatMap((block) => block.paragraphs).flatMap(({ lines }) => lines));
  }
}

process.on('message', ({ image, postedOn, megabytes }: RecogniserRequest) => {
  // Node's heap limit counts neither WebAssembly nor decoded images, so the whole process is watched.
  const watch = setInterval(() => {
    if (process.memoryUsage.rss() > megabytes * 2 ** 20) reply({ failure: `it needs over ${megabytes} MB of memory` });
  }, MEMORY_CHECK_MS);
  void settleReading(readPages(image), postedOn)
    .then(reply, (error: Error) => reply({ failure: error.message }))
    .finally(() => clearInterval(watch));
});
reply('ready');
