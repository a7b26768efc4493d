import { millToOffer } from '@olive/core/diary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { useToday } from '../../context/TodayContext';
import { useCostTexts } from '../../hooks/calculator/useCostTexts';
import type { MillingFormState } from '../../hooks/diary/useMillingForm';
import { millTermsText, termsText } from '../../i18n/termsText';
import { NameField } from '../forms/NameField';
import { TapShield } from '../layout/TapShield';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';

type MillFieldProps = Pick<MillingFormState, 'form' | 'calculation' | 'terms' | 'set'>;

/** The mill's name, and under it what that name did to the terms, or could do. */
export function MillField({ form, calculation, terms, set }: MillFieldProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const today = useToday();
  const [inForce] = useCostTexts(calculation);
  const replaced = terms.replacedFor(calculation.partialEntry);
  const offered = millToOffer(form.millName, calculation.partialEntry, terms.mills);
  const hasTerms = terms.draft.mill.terms === 'carried';
  return (
    <>
      <NameField
        id="millName"
        label={t('diary.mill')}
        value={form.millName}
        onChange={(millName) => set({ millName })}
        pastNames={terms.mills.map(({ name }) => name)}
        suggestionTestID="mill-suggestion"
      />
      {/* Either button appears where a suggestion, or the other, was just tapped. */}
      {(replaced ?? offered) && (
        <View key={replaced ? `replaced ${hasTerms}` : 'offered'}>
          {replaced ? (
            <Notice
              testID="terms-replaced"
              message={hasTerms ? t('terms.replaced', { terms: inForce }) : t('terms.removed')}
            >
              <ActionButton
                look="outlined"
                testID="terms-undo"
                label={t('terms.undo', { terms: termsText(replaced, form.currency, t, formats) })}
                onPress={terms.undoReplacing}
              />
            </Notice>
          ) : (
            offered && (
              <ActionButton
                look="outlined"
                testID="mill-terms"
                label={t('diary.useLastTerms', {
                  terms: millTermsText(offered, today, t, formats),
                })}
                onPress={() => terms.take(offered)}
              />
            )
          )}
          <TapShield />
        </View>
      )}
    </>
  );
}
