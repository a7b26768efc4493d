import type { Centilitres } from '@olive/core/cellar';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { ActionButton } from '../ui/ActionButton';

interface TakeAllButtonProps {
  allCl: Centilitres;
  onPress(): void;
}

export function TakeAllButton({ allCl, onPress }: TakeAllButtonProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  if (allCl <= 0) return null;
  return (
    <ActionButton
      look="outlined"
      testID="all"
      label={t('cellar.all', { litres: formats.litres(allCl) })}
      onPress={onPress}
    />
  );
}
