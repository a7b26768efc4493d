import type { Centilitres } from '@olive/core/cellar';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { ActionButton } from '../ui/ActionButton';

interface TakeAllButtonProps {
  allCl: Centilitres;
  /** The destination has room for less than the source holds. */
  isLimited: boolean;
  onPress(): void;
}

export function TakeAllButton({ allCl, isLimited, onPress }: TakeAllButtonProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  if (allCl <= 0) return null;
  return (
    <ActionButton
      look="outlined"
      testID="all"
      label={t(isLimited ? 'cellar.allThatFits' : 'cellar.all', { litres: formats.litres(allCl) })}
      onPress={onPress}
    />
  );
}
