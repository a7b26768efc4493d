import type { MillingFigures } from '@olive/core/calculator';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { Columns } from '../layout/Columns';
import { AppText } from '../ui/AppText';
import { FigureTile } from '../ui/FigureTile';
import { Panel } from '../ui/Panel';
import { OilRow } from './OilRow';
import { RatiosRow } from './RatiosRow';

interface YieldReadoutProps {
  figures: MillingFigures;
  /** A yield is being typed in place of the oil. */
  isStated?: boolean;
  /** Shown right under the headlines. */
  note?: ReactNode;
  /** Shown last. */
  children?: ReactNode;
}

export function YieldReadout({ figures, isStated, note, children }: YieldReadoutProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const { yieldPercent, litresPer100Kg, takeHomeKg, takeHomeL } = figures;
  return (
    <Panel snug>
      <Columns>
        <FigureTile
          testID="result-yieldPercent"
          label={t('figures.yieldPercent')}
          figure={yieldPercent && formats.percent(yieldPercent)}
        />
        <FigureTile
          testID="result-litresPer100Kg"
          label={t('figures.litresPer100Kg')}
          figure={litresPer100Kg && formats.tenths(litresPer100Kg)}
          unit={t('figures.litresPer100KgUnit')}
        />
      </Columns>
      {note}
      <OilRow
        leading
        name="takeHome"
        label={t('figures.takeHomeL')}
        kg={takeHomeKg}
        litres={takeHomeL}
      />
      <OilRow
        leading={!takeHomeL}
        name="oil"
        label={t(takeHomeL ? 'calculator.oilIs.all' : 'figures.oil')}
        kg={figures.oilKg}
        litres={figures.oilL}
      />
      <RatiosRow perKg={figures.olivesKgPerOilKg} perLitre={figures.olivesKgPerLitre} />
      {isStated && (
        <AppText testID="industrial-hint" variant="small" tone="soft">
          {t('calculator.industrialHint')}
        </AppText>
      )}
      {children}
    </Panel>
  );
}
