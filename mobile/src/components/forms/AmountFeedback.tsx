import {
  AMOUNT_LIMITS,
  ungrouped,
  type AmountKind,
  type AmountReading,
  type Decimal,
} from '@olive/core/numbers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { withUnit } from '../../i18n/formats';
import { gap } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { FieldProblem } from './FieldProblem';

export interface AmountSpec<Id extends string = string> {
  id: Id;
  label: string;
  unit: string;
  kind: AmountKind;
  required?: boolean;
}

interface AmountFeedbackProps {
  spec: AmountSpec;
  reading: AmountReading;
  onChoose(value: Decimal): void;
}

/** Why a field is refused or, where its text has two readings, which one was taken. */
export function AmountFeedback({ spec, reading, onChoose }: AmountFeedbackProps) {
  const { t } = useTranslation();
  const { language, formats } = useSettings();
  const { id, label, unit, kind } = spec;

  if (reading.state !== 'ok') {
    const { min, max, decimals } = AMOUNT_LIMITS[kind];
    const cause = reading.state === 'notANumber' ? reading.cause : reading.state;
    const key = cause === 'tooManyDecimals' && decimals === 0 ? 'notWhole' : cause;
    const message = t(`amounts.${key}`, {
      field: label,
      unit,
      decimals,
      min: formats.exact(min),
      max: withUnit(formats.exact(max), unit),
      example: ungrouped('1250.5', language),
    });
    return <FieldProblem id={id} message={message} />;
  }

  const { value, alternative } = reading;
  if (alternative === undefined) return null;
  const other = ungrouped(alternative, language);
  return (
    <View testID={`reading-${id}`} style={styles.hint}>
      <AppText variant="small" tone="soft" style={styles.taken}>
        {t('amounts.readAs', { field: label, value: withUnit(ungrouped(value, language), unit) })}
      </AppText>
      <ActionButton
        look="link"
        testID={`alternative-${id}`}
        label={t('amounts.useInstead', { value: other })}
        spokenLabel={`${label}: ${t('amounts.useInstead', { value: other })} ${unit}`}
        onPress={() => onChoose(alternative)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: gap.snug,
    // Its button is tall enough to stand in for the usual gaps.
    marginTop: -gap.hair,
    marginBottom: -gap.snug,
  },
  taken: { flexShrink: 1 },
});
