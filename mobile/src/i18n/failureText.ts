import { CellarRefusal } from '@olive/core/cellar';
import { StorageError } from '@olive/core/stored';
import type { TFunction } from 'i18next';

import { placeName } from './cellarText';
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
  const { kind, place, byCl, sedimentCl } = error.obstacle;
  const cause = t(`obstacles.${kind}`, {
    name: placeName(place, t),
    holds: formats.litres(place.balanceCl),
    capacity: formats.litres(place.capacityCl ?? 0),
    by: formats.litres(byCl),
  });
  return sedimentCl
    ? `${cause} ${t('obstacles.sedimentOnTop', { litres: formats.litres(sedimentCl) })}`
    : cause;
}
