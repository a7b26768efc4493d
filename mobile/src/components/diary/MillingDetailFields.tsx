import { seasonOf } from '@olive/core/calendar';
import { TEXT_LIMITS } from '@olive/core/text';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../context/TodayContext';
import type { MillingFormState } from '../../hooks/diary/useMillingForm';
import { ShareField } from '../area/ShareField';
import { PlaceField } from '../cellar/PlaceField';
import { DayField } from '../forms/DayField';
import { TextField } from '../forms/TextField';
import { Stack } from '../layout/Stack';
import { MillField } from './MillField';
import { OilDayField } from './OilDayField';
import { ReceiptField } from './ReceiptField';

interface MillingDetailFieldsProps {
  state: MillingFormState;
}

/** All of the milling form but its figures. */
export function MillingDetailFields({
  state: { form, set, calculation, terms, cellar, oilEntry, receipt, sharing },
}: MillingDetailFieldsProps) {
  const { t } = useTranslation();
  const season = seasonOf(form.date);
  const isPastSeason = season !== seasonOf(useToday());
  return (
    <Stack>
      <DayField
        value={form.date}
        onChange={(date) => set({ date })}
        hint={isPastSeason && t('diary.season', { season })}
      />
      <MillField form={form} calculation={calculation} terms={terms} set={set} />
      {cellar && (
        <PlaceField
          id="destination"
          label={t('diary.destination')}
          cellar={cellar}
          day={form.date}
          value={form.containerId}
          onChange={(containerId) => set({ containerId })}
        />
      )}
      <OilDayField entry={oilEntry} onChange={(oilDate) => set({ oilDate })} />
      <ReceiptField picker={receipt} />
      <TextField
        multiline
        id="notes"
        label={t('diary.notes')}
        value={form.notes}
        limit={TEXT_LIMITS.notes}
        onChange={(notes) => set({ notes })}
      />
      <ShareField choice={sharing} />
    </Stack>
  );
}
