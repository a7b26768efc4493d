import type { HistoryEntry } from '@olive/core/cellar';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { useOpenMovement } from '../../hooks/cellar/useOpenMovement';
import { historyText } from '../../i18n/cellarText';
import type { Cellar } from '../../services/cellarService';
import { TapRow } from '../lists/TapRow';

interface HistoryRowProps {
  entry: HistoryEntry;
  cellar: Cellar;
}

export function HistoryRow({ entry, cellar }: HistoryRowProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const open = useOpenMovement();
  return (
    <TapRow
      {...historyText(entry, cellar.places, t, formats)}
      testID={`history-${entry.kind}`}
      onPress={() => open(entry, cellar)}
    />
  );
}
