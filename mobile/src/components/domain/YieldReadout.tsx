import type { MillingFigures } from '@olive/core/calculator';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { useFigureLabels } from '../../hooks/useFigureLabels';
import { withUnit } from '../../i18n/formats';
import { Columns } from '../layout/Columns';
import { FigureRow } from '../ui/FigureRow';
import { FigureTile } from '../ui/FigureTile';
import { Panel } from '../ui/Panel';

interface YieldReadoutProps {
  figures: MillingFigures;
  /** Shown right under the headlines. */
  note?: ReactNode;
}

export function YieldReadout({ figures, note }: YieldReadoutProps) {
  const { formats } = useSettings();
  const labels = useFigureLabels();
  const { yieldPercent, litresPer100Kg, oilKg, oilL, takeHomeL } = figures;
  const tenths = (value: string | undefined, unit: string) =>
    value && withUnit(formats.tenths(value), unit);

  return (
    <Panel>
      <Columns>
        <FigureTile
          testID="result-yieldPercent"
          label={labels.yieldPercent}
          figure={yieldPercent && formats.percent(yieldPercent)}
        />
        <FigureTile
          testID="result-litresPer100Kg"
          label={labels.litresPer100Kg}
          figure={litresPer100Kg && formats.tenths(litresPer100Kg)}
          unit={labels.litresPer100KgUnit}
        />
      </Columns>
      {note}
      <FigureRow label={labels.oil}>
        {oilKg && (
          <>
            <Text testID="result-oilKg">{tenths(oilKg, 'kg')}</Text>
            {' · '}
            <Text testID="result-oilL">{tenths(oilL, 'L')}</Text>
          </>
        )}
      </FigureRow>
      {takeHomeL && (
        <FigureRow testID="result-takeHomeL" label={labels.takeHomeL}>
          {tenths(takeHomeL, 'L')}
        </FigureRow>
      )}
      <FigureRow testID="result-olivesKgPerLitre" label={labels.olivesKgPerLitre}>
        {tenths(figures.olivesKgPerLitre, 'kg')}
      </FigureRow>
      <FigureRow testID="result-olivesKgPerOilKg" label={labels.olivesKgPerOilKg}>
        {tenths(figures.olivesKgPerOilKg, 'kg')}
      </FigureRow>
    </Panel>
  );
}
