import { useTranslation } from 'react-i18next';

import { BackToWeights } from '../components/calculator/BackToWeights';
import { CalculationBody } from '../components/calculator/CalculationBody';
import { PageFrame } from '../components/layout/PageFrame';
import { Stack } from '../components/layout/Stack';
import { ActionButton } from '../components/ui/ActionButton';
import { FailureNotice } from '../components/ui/FailureNotice';
import { useCounter, useCounterActions } from '../context/CalculatorDraftContext';
import { useLaunch } from '../context/LaunchGate';
import { useSettings } from '../context/SettingsContext';
import { useCalculation } from '../hooks/calculator/useCalculation';
import { useDiaryGlance } from '../hooks/calculator/useDiaryGlance';
import { atDiary, useAppNavigation } from '../hooks/routes';

export function CalculatorScreen() {
  const { t } = useTranslation();
  const { currency } = useSettings();
  const { error } = useLaunch();
  const navigation = useAppNavigation();
  const { calculatorDraft, cleared, saves } = useCounter();
  const actions = useCounterActions();
  const calculation = useCalculation(calculatorDraft, currency, {
    change: actions.change,
    onLeaveField: actions.storeNow,
  });
  const { latestSeason, waitingCount } = useDiaryGlance();
  const { setCostsOpen } = calculation;
  const awaitsOil = calculation.loadEntry !== null;

  function clear() {
    actions.clear();
    setCostsOpen(false);
  }

  return (
    <PageFrame
      neverWaits
      testID="calculator"
      title={t('calculator.title')}
      action={{ label: t('calculator.clear'), testID: 'clear', onPress: clear }}
    >
      <BackToWeights saves={saves} />
      <CalculationBody
        calculation={calculation}
        latestSeason={latestSeason}
        closing={
          <Stack atFoot>
            <ActionButton
              testID="save-as-milling"
              label={t(awaitsOil ? 'diary.saveWaiting' : 'diary.saveAsMilling')}
              onPress={() => navigation.navigate('MillingForm', { origin: 'calculator' })}
            />
          </Stack>
        }
      >
        {cleared && (
          <ActionButton
            look="outlined"
            testID="undo-clear"
            label={t('calculator.undoClear')}
            onPress={actions.undoClear}
          />
        )}
        {waitingCount > 0 && (
          <ActionButton
            look="link"
            testID="waiting-line"
            label={t('diary.waitingCount', { total: waitingCount })}
            onPress={() => navigation.popTo('Home', atDiary())}
          />
        )}
        <FailureNotice error={error} during="load" />
      </CalculationBody>
    </PageFrame>
  );
}
