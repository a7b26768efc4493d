import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Calculator } from '../components/calculator/Calculator';
import { PageFrame } from '../components/layout/PageFrame';
import { useCalculatorActions } from '../context/CalculatorDraftContext';

export function CalculatorScreen() {
  const { t } = useTranslation();
  const { clear } = useCalculatorActions();
  function clearAll() {
    // The keypad would cover Undo.
    Keyboard.dismiss();
    clear();
  }
  return (
    <PageFrame
      neverWaits
      testID="calculator"
      title={t('calculator.title')}
      action={{ label: t('calculator.clear'), testID: 'clear', onPress: clearAll }}
    >
      <Calculator />
    </PageFrame>
  );
}
