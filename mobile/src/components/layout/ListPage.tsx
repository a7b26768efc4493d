import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { corner, gap, palette } from '../../theme';
import { PAGE_SCROLLING, PageFrame, type PageFrameProps } from './PageFrame';

interface ListPageProps<Row> extends Omit<PageFrameProps, 'children'> {
  rows: Row[];
  keyOf(row: Row): string;
  renderRow(row: Row): ReactNode;
  above?: ReactNode;
  below?: ReactNode;
  onEndReached?(): void;
}

/** A page around one card of rows, which are drawn only as they come near the screen. */
export function ListPage<Row>(props: ListPageProps<Row>) {
  const { rows, keyOf, renderRow, above, below, onEndReached, ...frame } = props;
  return (
    <PageFrame {...frame}>
      <FlatList
        contentContainerStyle={[PAGE_SCROLLING.contentContainerStyle, styles.joined]}
        data={rows}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <View
            style={[
              styles.row,
              index === 0 && styles.first,
              index === rows.length - 1 && styles.last,
            ]}
          >
            {renderRow(item)}
          </View>
        )}
        ListHeaderComponent={above ? <View style={styles.above}>{above}</View> : null}
        ListFooterComponent={below ? <View style={styles.below}>{below}</View> : null}
        onEndReached={onEndReached}
        windowSize={5}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  joined: { gap: 0 },
  above: { gap: gap.snug, marginBottom: gap.snug },
  below: { gap: gap.snug, marginTop: gap.snug },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  last: { borderBottomLeftRadius: corner.card, borderBottomRightRadius: corner.card },
});
