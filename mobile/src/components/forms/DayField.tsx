import { dayProblem, type Day } from '@olive/core/calendar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '../../context/TodayContext';
import { AppText } from '../ui/AppText';
import { controlStyles } from './controlStyles';
import { FieldProblem } from './FieldProblem';
import { MomentField } from './MomentField';

interface DayFieldProps {
  value: Day;
  onChange(day: Day): void;
  id?: string;
  label?: string;
  hint?: string | false;
  /** What is wrong with a day that is otherwise valid. */
  problem?: string | false;
}

export function DayField({
  value,
  onChange,
  id = 'date',
  label,
  hint,
  problem: given,
}: DayFieldProps) {
  const { t } = useTranslation();
  const today = useToday();
  const invalid = dayProblem(value, today);
  const problem = invalid ? t(`forms.${invalid}`) : given;
  const name = label ?? t('forms.date');
  return (
    <View style={controlStyles.labelled}>
      <MomentField
        id={id}
        mode="date"
        label={name}
        value={value}
        latest={today}
        onChange={onChange}
      />
      {problem && <FieldProblem id={id} label={name} message={problem} />}
      {!problem && hint && (
        <AppText testID={`hint-${id}`} variant="label" tone="warning">
          {hint}
        </AppText>
      )}
    </View>
  );
}
