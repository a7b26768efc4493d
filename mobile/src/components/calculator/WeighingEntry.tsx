import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePage } from '../../context/PageContext';
import type { WeighingEntryState } from '../../hooks/calculator/useWeighingEntry';
import { AmountRow } from '../forms/AmountRow';
import { ActionButton } from '../ui/ActionButton';

interface WeighingEntryProps {
  entry: WeighingEntryState;
  onAdd(): void;
}

/** The keypad's own key adds, and stays on the weight for the next one. */
export function WeighingEntry({ entry: { count, weight, mended }, onAdd }: WeighingEntryProps) {
  const { t } = useTranslation();
  const page = usePage();
  const add = () => {
    onAdd();
    page.focus(weight.spec.id);
  };
  // The row that was tapped may be far down the list.
  useEffect(() => {
    if (mended === null) return;
    page.scrollToTop();
    page.focus('weighing');
  }, [page, mended]);

  return (
    <AmountRow
      narrow
      replacing
      amounts={[count, weight]}
      focusedId={weight.spec.id}
      submit={{ label: t(mended === null ? 'addUp.add' : 'common.done'), run: add }}
      beside={
        <View style={styles.button}>
          <ActionButton
            look="outlined"
            testID="weighing-add"
            label={t(mended === null ? 'addUp.add' : 'common.done')}
            onPress={add}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, justifyContent: 'flex-end' } });
