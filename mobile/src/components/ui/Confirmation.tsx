import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { ConfirmPrompt } from '../../context/PromptContext';
import { gap } from '../../theme';
import { SwitchRow } from '../lists/SwitchRow';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Panel } from './Panel';

interface ConfirmationProps extends ConfirmPrompt {
  onAnswer(confirmed: boolean): void;
}

export function Confirmation(props: ConfirmationProps) {
  const { paragraphs, confirmLabel, cancelLabel, destructive, safeguard, detours, onAnswer } =
    props;
  const { t } = useTranslation();
  const [isArmed, setArmed] = useState(!safeguard);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {paragraphs.map((paragraph, index) => (
        <AppText key={index}>{paragraph}</AppText>
      ))}
      {detours?.map(({ onPress, ...button }, index) => (
        <ActionButton
          key={index}
          {...button}
          look="outlined"
          onPress={() => {
            onAnswer(false);
            onPress();
          }}
        />
      ))}
      {safeguard && (
        <Panel flush>
          <SwitchRow testID="safeguard" title={safeguard} isOn={isArmed} onChange={setArmed} />
        </Panel>
      )}
      {confirmLabel && (
        <ActionButton
          testID="confirm"
          label={confirmLabel}
          look={destructive ? 'danger' : 'filled'}
          disabled={!isArmed}
          onPress={() => onAnswer(true)}
        />
      )}
      <ActionButton
        testID="cancel"
        label={cancelLabel ?? t(confirmLabel ? 'common.cancel' : 'common.close')}
        look="outlined"
        onPress={() => onAnswer(false)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: gap.page, paddingTop: 0, gap: gap.snug },
});
