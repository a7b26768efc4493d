import { CellarRefusal } from '@olive/core/cellar';
import { StorageError } from '@olive/core/stored';
import type { TFunction } from 'i18next';

import { obstacleValues } from './cellarText';
import type { Formats } from './formats';

/** Why the cellar refused or storage is unavailable or, failing that, what did not happen. */
export function failureText(
  error: unknown,
  during: 'load' | 'save',
  t: TFunction,
  formats: Formats,
) {
  if (!(error instanceof CellarRefusal)) {
    return t(`storage.${error instanceof StorageError ? error.trouble : during}`);
  }
  const { kind, day, sedimentCl } = error.obstacle;
  const isOnADay = day !== undefined && (kind === 'short' || kind === 'overCapacity');
  const cause = t(
    isOnADay ? `obstacles.onDay.${kind}` : `obstacles.${kind}`,
    obstacleValues(error.obstacle, t, formats),
  );
  return sedimentCl
    ? `${cause} ${t('obstacles.sedimentOnTop', { litres: formats.litres(sedimentCl) })}`
    : cause;
}
