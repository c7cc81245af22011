import { writeFile } from 'node:fs/promises';

import { API_REFERENCE_FILE, renderApiReference } from './apiReference';

await writeFile(API_REFERENCE_FILE, await renderApiReference());
