import { Pressable, StyleSheet, View } from 'react-native';

import { extent, gap, palette, useTextScale } from '../../theme';
import { AppText } from '../ui/AppText';
import { controlStyles } from './controlStyles';

interface SegmentedChoiceProps<Value extends string> {
  /** Each segment's testID is this, a hyphen and its value. */
  id: string;
  label: string;
  values: readonly Value[];
  labelOf(value: Value): string;
  spokenLabelOf?(value: Value): string;
  selected: Value;
  onSelect(value: NoInfer<Value>): void;
  /** Sits unlabelled at the end of a row of fields. */
  beside?: boolean;
  /** For a choice whose segments explain themselves. */
  unlabelled?: boolean;
  /** Two to a row, while they fit. */
  paired?: boolean;
}

const LARGEST_PAIRED_SCALE = 1.3;

export function SegmentedChoice<Value extends string>(props: SegmentedChoiceProps<Value>) {
  const { id, label, values, labelOf, spokenLabelOf, selected, onSelect, beside, unlabelled } =
    props;
  const isPaired = useTextScale() < LARGEST_PAIRED_SCALE && props.paired;
  return (
    <View style={beside ? styles.beside : controlStyles.labelled}>
      {!beside && !unlabelled && <AppText variant="label">{label}</AppText>}
      <View role="radiogroup" aria-label={label} style={[controlStyles.box, styles.segments]}>
        {values.map((value) => (
          <Pressable
            key={value}
            role="radio"
            aria-checked={value === selected}
            aria-label={spokenLabelOf?.(value)}
            testID={`${id}-${value}`}
            onPress={() => onSelect(value)}
            style={({ pressed }) => [
              styles.segment,
              isPaired && styles.half,
              pressed && controlStyles.pressed,
              value === selected && styles.selected,
            ]}
          >
            <AppText
              variant="strong"
              tone={value === selected ? 'onOlive' : 'ink'}
              style={styles.label}
            >
              {labelOf(value)}
            </AppText>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { alignSelf: 'flex-end', maxWidth: '100%' },
  segments: { flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: extent.touch,
    minHeight: extent.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: gap.tight,
  },
  half: { flexBasis: '50%' },
  label: { textAlign: 'center' },
  selected: { backgroundColor: palette.olive },
});
