import type { Day } from '@olive/core/calendar';
import type { Place, PlaceId } from '@olive/core/cellar';
import { useTranslation } from 'react-i18next';

import { usePrompts } from '../../context/PromptContext';
import { useSettings } from '../../context/SettingsContext';
import { useToday } from '../../context/TodayContext';
import { levelText, placeName } from '../../i18n/cellarText';
import type { Cellar } from '../../services/cellarService';
import { PickerField } from '../forms/PickerField';

interface PlaceFieldProps {
  id: string;
  label: string;
  cellar: Cellar;
  /** The record's day. The levels are today's, and must not pass for that day's. */
  day: Day;
  value: PlaceId;
  onChange(place: PlaceId): void;
}

export function PlaceField({ id, label, cellar, day, value, onChange }: PlaceFieldProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const { choose } = usePrompts();
  const isToday = useToday() === day;
  function choiceOf(place: Place) {
    const level = levelText(place, t, formats);
    return {
      value: place.id,
      label: placeName(place, t),
      detail: isToday ? level : t('cellar.levelToday', { level }),
    };
  }
  const current = choiceOf(cellar.places.find((place) => place.id === value) ?? cellar.unassigned);

  async function pick() {
    const choices = [cellar.unassigned, ...cellar.containers].map(choiceOf);
    const picked = await choose({ title: label, choices, selected: value });
    if (picked !== undefined) onChange(picked);
  }

  return (
    <PickerField
      id={id}
      label={label}
      value={current.label}
      detail={current.detail}
      onPress={pick}
    />
  );
}
