import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { gap } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { TapRow } from './TapRow';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export interface ChoicePrompt<Value> {
  title: string;
  choices: Choice<Value>[];
  selected?: Value;
}

interface ChoiceListProps<Value> extends ChoicePrompt<Value> {
  onAnswer(value: Value | undefined): void;
}

export function ChoiceList<Value>({ title, choices, selected, onAnswer }: ChoiceListProps<Value>) {
  const { t } = useTranslation();
  return (
    <>
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={choices}
        initialNumToRender={24}
        keyboardShouldPersistTaps="handled"
        keyExtractor={({ value }) => String(value)}
        renderItem={({ item }) => (
          <TapRow
            testID={`choice-${String(item.value)}`}
            title={item.label}
            detail={item.detail}
            role="radio"
            checked={item.value === selected}
            glyph={item.value === selected ? 'checkmark-circle' : null}
            onPress={() => onAnswer(item.value)}
          />
        )}
      />
      <View style={styles.foot}>
        <ActionButton
          testID="cancel"
          look="outlined"
          label={t('common.cancel')}
          onPress={() => onAnswer(undefined)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ foot: { padding: gap.page } });
