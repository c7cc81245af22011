import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Shows `캠퍼스 사진 공모전`, `접수기간: 3월 10일(수) ~ 3월 19일(금)` and `결과발표: 3월 26일(금)`. */
export const POSTER_PATH = join(import.meta.dirname, 'contestPoster.png');
export const POSTER_IMAGE = readFileSync(POSTER_PATH);
export const POSTED_ON = '2027-03-10';
