import { TEXT_LIMITS } from '@olive/core/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, StyleSheet, View } from 'react-native';

import type { ChoicePrompt } from '../../context/PromptContext';
import { gap } from '../../theme';
import { TextField } from '../forms/TextField';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { TapRow } from './TapRow';

// In a browser, "on-drag" would also close it whenever the list shrinks and scrolls.
const KEYBOARD_DISMISSAL = Platform.OS === 'web' ? 'none' : 'on-drag';

interface ChoiceListProps<Value> extends ChoicePrompt<Value> {
  cancelLabel?: string;
  onAnswer(value: Value | undefined): void;
}

export function ChoiceList<Value>({
  title,
  choices,
  selected,
  cancelLabel,
  onAnswer,
}: ChoiceListProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearchable = typeof choices === 'function';
  return (
    <>
      {isSearchable && (
        <View style={styles.search}>
          <TextField
            id="search"
            label={t('common.search')}
            value={query}
            onChange={setQuery}
            limit={TEXT_LIMITS.name}
          />
        </View>
      )}
      <FlatList
        keyboardShouldPersistTaps="handled"
        role="radiogroup"
        aria-label={title}
        data={isSearchable ? choices(query) : choices}
        style={isSearchable && styles.steady}
        initialNumToRender={20}
        windowSize={5}
        keyboardDismissMode={KEYBOARD_DISMISSAL}
        keyExtractor={({ value }) => String(value)}
        renderItem={({ item }) => (
          <TapRow
            testID={`choice-${String(item.value)}`}
            title={item.label}
            detail={item.detail}
            value={item.figure}
            role="radio"
            checked={item.value === selected}
            glyph={item.value === selected ? 'checkmark-circle' : null}
            onPress={() => onAnswer(item.value)}
          />
        )}
        ListEmptyComponent={
          <AppText tone="soft" style={styles.search}>
            {t('common.nothingFound')}
          </AppText>
        }
      />
      <View style={styles.foot}>
        <ActionButton
          testID="cancel"
          look="outlined"
          label={cancelLabel ?? t('common.cancel')}
          onPress={() => onAnswer(undefined)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: gap.page, paddingVertical: gap.tight },
  // Takes all the height there is, so that the search field stays put as the matches thin out.
  steady: { height: 1000 },
  foot: { paddingHorizontal: gap.page, paddingVertical: gap.snug },
});
