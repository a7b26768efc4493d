import type { Place, PlaceId } from '@olive/core/cellar';
import type { Language } from '@olive/core/locale';

import { placeName } from '../../i18n/cellarText';
import { translatorFor } from '../../i18n/translator';
import { text } from './table';

/** The words that every sheet shares. */
export function wordingOf(language: Language, places: Place[]) {
  const { t } = translatorFor(language);
  const names = new Map(places.map((place) => [place.id, placeName(place, t)]));
  const [yes, no] = [text(t('sheets.yes')), text(t('sheets.no'))];
  return {
    t,
    language,
    place: (id: PlaceId) => text(names.get(id)),
    yesOrNo: (isSo: boolean) => (isSo ? yes : no),
  };
}

export type Wording = ReturnType<typeof wordingOf>;

export const inUnit = (header: string, unit: string) => `${header} (${unit})`;
