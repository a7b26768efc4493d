import type { MillingFigures } from '@olive/core/calculator';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { withUnit } from '../../i18n/formats';
import { Columns } from '../layout/Columns';
import { AppText } from '../ui/AppText';
import { FigureRow } from '../ui/FigureRow';
import { FigureTile } from '../ui/FigureTile';
import { Panel } from '../ui/Panel';
import { OilRow } from './OilRow';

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
  const { yieldPercent, litresPer100Kg } = figures;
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
      {isStated && (
        <AppText testID="industrial-hint" variant="small" tone="soft">
          {t('calculator.industrialHint')}
        </AppText>
      )}
      <OilRow name="oil" label={t('figures.oil')} kg={figures.oilKg} litres={figures.oilL} />
      <RatioRow
        testID="result-olivesKgPerLitre"
        label={t('figures.olivesKgPerLitre')}
        kg={figures.olivesKgPerLitre}
      />
      <RatioRow
        testID="result-olivesKgPerOilKg"
        label={t('figures.olivesKgPerOilKg')}
        kg={figures.olivesKgPerOilKg}
      />
      {children}
    </Panel>
  );
}

function RatioRow({ kg, ...row }: { kg: string | undefined; label: string; testID: string }) {
  const { formats } = useSettings();
  return kg && <FigureRow {...row}>{withUnit(formats.tenths(kg), 'kg')}</FigureRow>;
}
