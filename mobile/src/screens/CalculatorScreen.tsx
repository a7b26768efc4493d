import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CalculationPage } from '../components/calculator/CalculationPage';
import { FailureNotice } from '../components/ui/FailureNotice';
import { Stack } from '../components/layout/Stack';
import { ActionButton } from '../components/ui/ActionButton';
import { useCalculatorDraft, useUpdateCalculatorDraft } from '../context/CalculatorDraftContext';
import { useLaunch } from '../context/LaunchGate';
import { useSettings } from '../context/SettingsContext';
import { useCalculation } from '../hooks/calculator/useCalculation';
import { useAppNavigation } from '../hooks/routes';

export function CalculatorScreen() {
  const { t } = useTranslation();
  const { currency } = useSettings();
  const { error } = useLaunch();
  const navigation = useAppNavigation();
  const calculation = useCalculation(useCalculatorDraft(), useUpdateCalculatorDraft(), currency);
  const { clear } = calculation.edit;

  // None of this changes with a keystroke.
  const page = useMemo(
    () => ({
      title: t('calculator.title'),
      action: { label: t('calculator.clear'), testID: 'clear', onPress: clear },
      children: <FailureNotice error={error} during="load" />,
      closing: (
        <Stack atFoot>
          <ActionButton
            testID="save-as-milling"
            label={t('diary.saveAsMilling')}
            onPress={() => navigation.navigate('MillingForm', { origin: 'calculator' })}
          />
        </Stack>
      ),
    }),
    [t, clear, error, navigation],
  );

  return <CalculationPage {...page} testID="calculator" calculation={calculation} />;
}
