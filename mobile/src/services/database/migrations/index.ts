import { VERSION_1 } from './version1';
import { VERSION_2 } from './version2';
import { VERSION_3_CELLAR } from './version3Cellar';
import { version3Diary } from './version3Diary';
import { VERSION_3_SHARES } from './version3Shares';

/** Step N takes the database to version N. A released step never changes: add another. */
export const MIGRATIONS: readonly (() => string)[] = [
  () => VERSION_1,
  () => VERSION_2,
  () => version3Diary() + VERSION_3_CELLAR + VERSION_3_SHARES,
];
