import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ScrollView } from 'react-native';

import { corner, gap, palette } from '../../theme';
import { PageFrame, pageStyles, type PageFrameProps } from './PageFrame';
import { Revealed } from './Revealed';
import { useScroller } from './useScroller';

const FIRST_ROWS = 10;

interface RowListProps<Row> {
  /** The key of a row to scroll to on opening. */
  revealedKey?: string;
  rows: Row[];
  keyOf(row: Row): string;
  renderRow(row: Row): ReactNode;
  above?: ReactNode;
  below?: ReactNode;
  onEndReached?(): void;
}

/** A page around one card of rows, which are drawn only as they come near the screen. */
export function ListPage<Row>(props: RowListProps<Row> & Omit<PageFrameProps, 'children'>) {
  return (
    <PageFrame {...props}>
      <RowList {...props} />
    </PageFrame>
  );
}

export function RowList<Row>({
  rows,
  keyOf,
  renderRow,
  above,
  below,
  onEndReached,
  revealedKey,
}: RowListProps<Row>) {
  const [attach, scrolling] = useScroller();
  const revealedIndex = revealedKey ? rows.findIndex((row) => keyOf(row) === revealedKey) : -1;
  return (
    <FlatList
      {...scrolling}
      ref={(list) => attach((list?.getNativeScrollRef() ?? null) as ScrollView | null)}
      contentContainerStyle={[pageStyles.content, styles.joined]}
      initialNumToRender={Math.max(FIRST_ROWS, revealedIndex + 1)}
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <CardRow
          row={item}
          renderRow={renderRow}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          isRevealed={index === revealedIndex}
        />
      )}
      ListHeaderComponent={above ? <View style={styles.above}>{above}</View> : null}
      ListFooterComponent={below ? <View style={styles.below}>{below}</View> : null}
      onEndReached={onEndReached}
      windowSize={5}
    />
  );
}

interface CardRowProps<Row> extends Pick<RowListProps<Row>, 'renderRow'> {
  row: Row;
  isFirst: boolean;
  isLast: boolean;
  isRevealed: boolean;
}

/** A component, so that the compiler spares it: FlatList asks for every row again as it grows. */
function CardRow<Row>({ row, renderRow, isFirst, isLast, isRevealed }: CardRowProps<Row>) {
  const content = renderRow(row);
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {isRevealed ? <Revealed>{content}</Revealed> : content}
    </View>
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
