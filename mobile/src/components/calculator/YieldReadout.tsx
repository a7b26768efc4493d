import type { MillingFigures } from '@olive/core/calculator';
import { createContext, memo, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { withUnit } from '../../i18n/formats';
import { Columns } from '../layout/Columns';
import { FigureRow } from '../ui/FigureRow';
import { FigureTile } from '../ui/FigureTile';
import { Panel } from '../ui/Panel';

// Each figure reads this itself, so that a keystroke redraws the numbers and not the card.
const FiguresContext = createContext<MillingFigures>({});

interface YieldReadoutProps {
  figures: MillingFigures;
  /** Shown right under the headlines. */
  note?: ReactNode;
}

export function YieldReadout({ figures, note }: YieldReadoutProps) {
  return (
    <FiguresContext value={figures}>
      <ReadoutCard note={note} hasOil={'oilKg' in figures} hasTakeHome={'takeHomeL' in figures} />
    </FiguresContext>
  );
}

interface ReadoutCardProps {
  note: ReactNode;
  hasOil: boolean;
  hasTakeHome: boolean;
}

const ReadoutCard = memo(function ReadoutCard({ note, hasOil, hasTakeHome }: ReadoutCardProps) {
  const { t } = useTranslation();
  return (
    <Panel>
      <Columns>
        <Headline name="yieldPercent" label={t('figures.yieldPercent')} />
        <Headline
          name="litresPer100Kg"
          label={t('figures.litresPer100Kg')}
          unit={t('figures.litresPer100KgUnit')}
        />
      </Columns>
      {note}
      <FigureRow label={t('figures.oil')}>
        {hasOil && (
          <>
            <Tenths name="oilKg" unit="kg" /> · <Tenths name="oilL" unit="L" />
          </>
        )}
      </FigureRow>
      {hasTakeHome && (
        <FigureRow label={t('figures.takeHomeL')}>
          <Tenths name="takeHomeL" unit="L" />
        </FigureRow>
      )}
      {(['olivesKgPerLitre', 'olivesKgPerOilKg'] as const).map((name) => (
        <FigureRow key={name} label={t(`figures.${name}`)}>
          <Tenths name={name} unit="kg" />
        </FigureRow>
      ))}
    </Panel>
  );
});

type FigureName = Exclude<keyof MillingFigures, 'unusualYield'>;

/** A per cent, unless it has a unit. */
function Headline({ name, label, unit }: { name: FigureName; label: string; unit?: string }) {
  const { formats } = useSettings();
  const value = use(FiguresContext)[name];
  const figure = value && (unit ? formats.tenths(value) : formats.percent(value));
  return <FigureTile testID={`result-${name}`} label={label} figure={figure} unit={unit} />;
}

function Tenths({ name, unit }: { name: FigureName; unit: string }) {
  const { formats } = useSettings();
  const value = use(FiguresContext)[name];
  return value ? (
    <Text testID={`result-${name}`}>{withUnit(formats.tenths(value), unit)}</Text>
  ) : (
    '–'
  );
}
