import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

import { collectLicences } from './collectLicences';

const filepath = path.join(__dirname, '../src/app/screens/LicencesScreen/licences.json');

void resolveConfig(filepath)
  .then((options) => format(JSON.stringify(collectLicences()), { ...options, filepath }))
  .then((json) => writeFileSync(filepath, json));
