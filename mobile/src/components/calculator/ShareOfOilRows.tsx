import type { MillingFigures } from '@olive/core/calculator';
import { useTranslation } from 'react-i18next';

import { OilRow } from './OilRow';

interface ShareOfOilRowsProps {
  figures: Partial<MillingFigures>;
}

/** What the mill kept and what went home. */
export function ShareOfOilRows({ figures }: ShareOfOilRowsProps) {
  const { t } = useTranslation();
  const { keptKg, keptL, takeHomeKg, takeHomeL } = figures;
  return (
    <>
      <OilRow name="kept" label={t('figures.kept')} kg={keptKg} litres={keptL} />
      <OilRow name="takeHome" label={t('figures.takeHomeL')} kg={takeHomeKg} litres={takeHomeL} />
    </>
  );
}
