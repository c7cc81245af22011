// Gradle and Xcode run this at the start of a release build, with `android` or `ios` as the argument.
import { z } from 'zod';

import { PLATFORMS } from './project';
import { exitOnInvalidSettings } from './releaseSettings';

exitOnInvalidSettings(z.enum(PLATFORMS).parse(process.argv[2]));
