import { AMOUNT_LIMITS, ungrouped } from '@olive/core/numbers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import type { Amount } from '../../hooks/useAmount';
import { withUnit } from '../../i18n/formats';
import { gap } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { FieldProblem } from './FieldProblem';

interface AmountFeedbackProps {
  amount: Amount;
}

/** Why a field is refused or, where its text had to be interpreted, how it was read. */
export function AmountFeedback({
  amount: { spec, typed, reading, setTyped },
}: AmountFeedbackProps) {
  const { t } = useTranslation();
  const { language, formats } = useSettings();
  const { id, label, unit, kind } = spec;

  if (reading.state !== 'ok') {
    const { min, max, decimals } = AMOUNT_LIMITS[reading.state === 'oilOutOfRange' ? 'oil' : kind];
    const cause = reading.state === 'notANumber' ? reading.cause : reading.state;
    const key = cause === 'tooManyDecimals' && decimals === 0 ? 'notWhole' : cause;
    const message = t(`amounts.${key}`, {
      field: label,
      unit,
      decimals,
      min: formats.exact(min),
      max: reading.state === 'oilOutOfRange' ? formats.exact(max) : formats.amount(max, unit),
      example: ungrouped('1250.5', language),
    });
    return <FieldProblem id={id} label={label} message={message} />;
  }

  const { value, alternative } = reading;
  const offer = alternative && t('amounts.useInstead', { value: ungrouped(alternative, language) });
  return (
    <View testID={`reading-${id}`} style={[styles.hint, Boolean(offer) && styles.withButton]}>
      <AppText variant="small" tone="soft" style={styles.taken}>
        {t('amounts.readAs', { field: label, value: withUnit(ungrouped(value, language), unit) })}
      </AppText>
      {offer && (
        <ActionButton
          look="link"
          testID={`alternative-${id}`}
          label={offer}
          spokenLabel={`${label}: ${offer} ${unit}`}
          onPress={() => setTyped({ ...typed, chosen: alternative })}
        />
      )}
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
  },
  // The button is tall enough to stand in for the usual gaps.
  withButton: { marginTop: -gap.tight, marginBottom: -gap.snug },
  taken: { flexShrink: 1 },
});
