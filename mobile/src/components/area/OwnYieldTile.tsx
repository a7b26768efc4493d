import type { Decimal } from '@olive/core/numbers';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { FigureTile } from '../ui/FigureTile';

interface OwnYieldTileProps {
  ownYield: Decimal | undefined;
}

export function OwnYieldTile({ ownYield }: OwnYieldTileProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  return (
    <FigureTile
      testID="own-yield"
      label={t('area.ownYield')}
      figure={ownYield && formats.percent(ownYield)}
    />
  );
}
