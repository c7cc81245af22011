import type { ReadingPorts } from '../../repositories/readingPorts';
import { phoneAlbum } from './phoneAlbum';
import { PhoneWebPage } from './PhoneWebPage';

export const createPhoneReadingPorts = (): ReadingPorts => ({ album: phoneAlbum, WebPage: PhoneWebPage });
