import { dayProblem } from '@olive/core/calendar';
import { movementOf, type Centilitres, type Movement, type PlaceId } from '@olive/core/cellar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import type { Cellar } from '../../services/cellarService';
import { recordMovement } from '../../services/movementService';
import { useLitres } from './useLitres';
import { useToday } from '../useToday';

/** What a transfer, a gift and a sale share: litres leave a place on a day. */
export function useOutflow(
  cellar: Cellar,
  openedFrom: PlaceId | undefined,
  lossCl: Centilitres = 0,
) {
  const { t } = useTranslation();
  const services = useServices();
  const today = useToday();
  const [date, setDate] = useState(today);
  const firstWithOil = cellar.places.find(({ balanceCl }) => balanceCl > 0)?.id ?? null;
  const [from, setFrom] = useState(openedFrom === undefined ? firstWithOil : openedFrom);

  const allCl = (cellar.places.find(({ id }) => id === from)?.balanceCl ?? 0) - lossCl;
  const litres = useLitres({ id: 'litres', label: t('cellar.litres'), allCl });

  return {
    from,
    setFrom,
    litres,
    allCl,
    day: { value: date, today, onChange: setDate },
    values: [from, date, litres.typed],
    isValid: litres.isValid && dayProblem(date, today) === null,
    record: (details: Pick<Movement, 'kind'> & Partial<Movement>) =>
      recordMovement(
        services,
        movementOf({
          id: services.newId(),
          date,
          fromContainerId: from,
          amountCl: litres.cl,
          lossCl,
          ...details,
        }),
      ),
  };
}
