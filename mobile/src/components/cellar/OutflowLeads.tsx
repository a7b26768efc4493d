import { CellarRefusal } from '@olive/core/cellar';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { useOpenMovement } from '../../hooks/cellar/useOpenMovement';
import { outflowText } from '../../i18n/cellarText';
import type { Cellar } from '../../services/cellarService';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';

interface OutflowLeadsProps {
  error: unknown;
  cellar: Cellar;
}

/** Where the oil went that a refusal says is no longer there. */
export function OutflowLeads({ error, cellar }: OutflowLeadsProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const open = useOpenMovement();
  const takenBy = (error instanceof CellarRefusal && error.obstacle.takenBy) || [];
  if (takenBy.length === 0) return null;
  return (
    <>
      <AppText>{t('cellar.movedOn')}</AppText>
      {takenBy.map((entry) => (
        <ActionButton
          key={entry.id}
          look="outlined"
          testID="open-outflow"
          label={outflowText(entry, cellar.places, t, formats)}
          onPress={() => open(entry, cellar)}
        />
      ))}
    </>
  );
}
