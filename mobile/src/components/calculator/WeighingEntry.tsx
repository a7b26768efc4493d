import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePage } from '../../context/PageContext';
import type { Amount } from '../../hooks/useAmount';
import { AmountRow } from '../forms/AmountRow';
import { ActionButton } from '../ui/ActionButton';

interface WeighingEntryProps {
  count: Amount;
  weight: Amount;
  onAdd(): void;
}

/** The keypad's own key adds, and stays on the weight for the next one. */
export function WeighingEntry({ count, weight, onAdd }: WeighingEntryProps) {
  const { t } = useTranslation();
  const page = usePage();
  const add = () => {
    onAdd();
    page.focus(weight.spec.id);
  };
  return (
    <AmountRow
      narrow
      amounts={[count, weight]}
      focusedId={weight.spec.id}
      submit={{ label: t('addUp.add'), run: add }}
      beside={
        <View style={styles.button}>
          <ActionButton
            look="outlined"
            testID="weighing-add"
            label={t('addUp.add')}
            onPress={add}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, justifyContent: 'flex-end' } });
