import { useTranslation } from 'react-i18next';

import { useLaunch } from '../../context/LaunchGate';
import { useCalculator } from '../../hooks/calculator/useCalculator';
import { useDiaryGlance } from '../../hooks/calculator/useDiaryGlance';
import { atDiary, useAppNavigation } from '../../hooks/routes';
import { Stack } from '../layout/Stack';
import { ActionButton } from '../ui/ActionButton';
import { FailureNotice } from '../ui/FailureNotice';
import { CalculationBody } from './CalculationBody';

export function Calculator() {
  const { t } = useTranslation();
  const { error } = useLaunch();
  const navigation = useAppNavigation();
  const { calculation, undoClear } = useCalculator();
  const { latestSeason, waitingCount } = useDiaryGlance();
  const awaitsOil = calculation.loadEntry !== null;

  return (
    <CalculationBody
      calculation={calculation}
      latestSeason={latestSeason}
      closing={
        <Stack atFoot>
          <ActionButton
            testID="save-as-milling"
            label={t(awaitsOil ? 'diary.saveWaiting' : 'diary.saveAsMilling')}
            onPress={() => navigation.navigate('MillingForm', { fromCalculator: true })}
          />
        </Stack>
      }
    >
      {undoClear && (
        <ActionButton
          look="outlined"
          testID="undo-clear"
          label={t('calculator.undoClear')}
          onPress={undoClear}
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
  );
}
