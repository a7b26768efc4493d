import { dayProblem, type Day } from '@olive/core/calendar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { controlStyles } from './controlStyles';
import { FieldProblem } from './FieldProblem';
import { MomentField } from './MomentField';

interface DayFieldProps {
  value: Day;
  today: Day;
  onChange(day: Day): void;
}

export function DayField({ value, today, onChange }: DayFieldProps) {
  const { t } = useTranslation();
  const problem = dayProblem(value, today);
  return (
    <View style={controlStyles.labelled}>
      <MomentField
        id="date"
        mode="date"
        label={t('forms.date')}
        value={value}
        latest={today}
        onChange={onChange}
      />
      {problem && <FieldProblem id="date" message={t(`forms.${problem}`)} />}
    </View>
  );
}
