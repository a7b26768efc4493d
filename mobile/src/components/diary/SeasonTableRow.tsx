import { oilKgOf } from '@olive/core/calculator';
import { seasonFigures, type Milling, type SeasonTotals } from '@olive/core/diary';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { useAppNavigation } from '../../hooks/routes';
import type { Formats } from '../../i18n/formats';
import { TableRow, useColumnsFit } from '../lists/TableRow';

export type SeasonTableEntry = 'head' | Milling | SeasonTotals;

interface SeasonTableRowProps {
  entry: SeasonTableEntry;
  /** Its figures are the widest, so every row takes its layout from them. */
  totals: SeasonTotals;
  isNew: boolean;
}

function cellsOf(entry: Milling | SeasonTotals, formats: Formats) {
  const figures = seasonFigures(
    'id' in entry ? { olivesKg: entry.olivesKg, oilKg: oilKgOf(entry) } : entry,
  );
  return [
    formats.exact(figures.olivesKg),
    formats.tenths(figures.oilL),
    formats.percent(figures.yieldPercent),
    formats.tenths(figures.litresPer100Kg),
  ];
}

export function SeasonTableRow({ entry, totals, isNew }: SeasonTableRowProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const navigation = useAppNavigation();
  const columns = [
    t('diary.columns.olives'),
    t('diary.columns.oil'),
    t('diary.columns.yield'),
    t('figures.litresPer100KgUnit'),
  ];
  const totalCells = cellsOf(totals, formats);
  const table = {
    columns,
    isStacked: !useColumnsFit(columns.length, Math.max(...totalCells.map(({ length }) => length))),
  };

  if (entry === 'head')
    return <TableRow {...table} look="head" lead={`${t('forms.date')} · ${t('diary.mill')}`} />;
  if (!('id' in entry))
    return (
      <TableRow
        {...table}
        testID="season-total"
        look="total"
        lead={t('diary.seasonTotal')}
        cells={totalCells}
      />
    );
  return (
    <TableRow
      {...table}
      testID="milling-row"
      look="body"
      isNew={isNew}
      lead={[formats.day(entry.date), entry.millName].filter(Boolean).join(' · ')}
      cells={cellsOf(entry, formats)}
      onPress={() => navigation.navigate('Milling', { id: entry.id })}
    />
  );
}
