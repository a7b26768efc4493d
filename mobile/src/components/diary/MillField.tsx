import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import type { MillingFormState } from '../../hooks/diary/useMillingForm';
import { useMills } from '../../hooks/diary/useMills';
import { termsText } from '../../i18n/calculatorText';
import { NameField } from '../forms/NameField';
import { TapShield } from '../layout/TapShield';
import { ActionButton } from '../ui/ActionButton';

type MillFieldProps = Pick<MillingFormState, 'form' | 'calculation' | 'set'>;

export function MillField({ form, calculation, set }: MillFieldProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const { names, terms, applyTerms } = useMills({ form, calculation });
  return (
    <>
      <NameField
        id="millName"
        label={t('diary.mill')}
        value={form.millName}
        onChange={(millName) => set({ millName })}
        pastNames={names}
        suggestionTestID="mill-suggestion"
      />
      {terms && (
        <View>
          <ActionButton
            look="outlined"
            testID="mill-terms"
            label={t('diary.useLastTerms', { terms: termsText(terms, t, formats) })}
            onPress={applyTerms}
          />
          <TapShield />
        </View>
      )}
    </>
  );
}
