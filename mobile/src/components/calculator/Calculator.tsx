import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLaunch } from '../../context/LaunchGate';
import { useCalculator } from '../../hooks/calculator/useCalculator';
import { useDiaryGlance } from '../../hooks/calculator/useDiaryGlance';
import { atDiary, useAppNavigation } from '../../hooks/routes';
import { extent, gap } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { FailureNotice } from '../ui/FailureNotice';
import { CalculationBody } from './CalculationBody';

export function Calculator() {
  const { t } = useTranslation();
  const { error } = useLaunch();
  const navigation = useAppNavigation();
  const { calculation, undoClear, chooseMill } = useCalculator();
  const { latestSeason, waitingCount } = useDiaryGlance();
  const awaitsOil = calculation.loadEntry !== null;

  return (
    <>
      <CalculationBody
        calculation={calculation}
        latestSeason={latestSeason}
        onChooseMill={chooseMill}
      >
        <FailureNotice error={error} during="load" />
        <ActionButton
          testID="save-as-milling"
          label={t(awaitsOil ? 'diary.saveWaiting' : 'diary.saveAsMilling')}
          onPress={() => navigation.navigate('MillingForm', { fromCalculator: true })}
        />
        {waitingCount > 0 && (
          <ActionButton
            look="link"
            testID="waiting-line"
            label={t('diary.waitingCount', { total: waitingCount })}
            onPress={() => navigation.popTo('Home', atDiary())}
          />
        )}
      </CalculationBody>
      {undoClear && (
        <View style={styles.undo}>
          <ActionButton
            look="outlined"
            testID="undo-clear"
            label={t('calculator.undoClear')}
            onPress={undoClear}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Outside the scrolling page, so that it is in view at any text size.
  undo: {
    width: '100%',
    maxWidth: extent.widestPage,
    alignSelf: 'center',
    paddingHorizontal: gap.page,
    paddingVertical: gap.tight,
  },
});
