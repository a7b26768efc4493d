import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CalculationPage } from '../components/domain/CalculationPage';
import { FailureNotice } from '../components/domain/FailureNotice';
import { useCalculatorDraft, useUpdateCalculatorDraft } from '../context/CalculatorDraftContext';
import { useLaunchError } from '../context/LaunchGate';
import { useSettings } from '../context/SettingsContext';
import { useCalculation } from '../hooks/useCalculation';

export function CalculatorScreen() {
  const { t } = useTranslation();
  const { currency } = useSettings();
  const launchError = useLaunchError();
  const calculation = useCalculation(useCalculatorDraft(), useUpdateCalculatorDraft(), currency);
  const { clear } = calculation.edit;

  const topBar = useMemo(
    () => ({
      title: t('calculator.title'),
      action: { label: t('calculator.clear'), testID: 'clear', onPress: clear },
    }),
    [t, clear],
  );

  return (
    <CalculationPage {...topBar} testID="calculator" calculation={calculation}>
      {launchError !== null && <FailureNotice error={launchError} during="load" />}
    </CalculationPage>
  );
}
