import { dayOf, EARLIEST_DAY, momentOn, timeOf, type Day } from '@olive/core/calendar';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { palette } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { PickerField } from './PickerField';

export interface MomentFieldProps {
  id: string;
  label: string;
  mode: 'date' | 'time';
  /** A Day or a TimeOfDay, by mode. */
  value: string;
  onChange(value: string): void;
  latest?: Day;
}

// Any day without a clock change serves to carry a time of day.
const PLAIN_DAY = '2024-01-15';

/** The phone's own picker: a dialog on Android, and on iOS a calendar or wheel under the field. */
export function MomentField({ id, label, mode, value, onChange, latest }: MomentFieldProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const [isOpen, setOpen] = useState(false);
  const isDate = mode === 'date';

  const picker = {
    mode,
    value: isDate ? momentOn(value || (latest ?? PLAIN_DAY)) : momentOn(PLAIN_DAY, value),
    minimumDate: isDate ? momentOn(EARLIEST_DAY) : undefined,
    maximumDate: latest ? momentOn(latest, '23:59') : undefined,
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(isDate ? dayOf(picked) : timeOf(picked)),
  };
  const toggle = () =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({ ...picker, is24Hour: true })
      : setOpen(!isOpen);

  return (
    <>
      <PickerField
        id={id}
        label={label}
        value={isDate && value ? formats.day(value) : value}
        glyph={isDate ? 'calendar-outline' : 'time-outline'}
        onPress={toggle}
      />
      {isOpen && (
        <>
          <DateTimePicker
            {...picker}
            testID={`${id}-picker`}
            display={isDate ? 'inline' : 'spinner'}
            themeVariant="light"
            accentColor={palette.olive}
          />
          <ActionButton
            look="outlined"
            testID={`${id}-done`}
            label={t('common.done')}
            onPress={toggle}
          />
        </>
      )}
    </>
  );
}
