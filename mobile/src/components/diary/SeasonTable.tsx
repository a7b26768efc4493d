import { oilFigures, oilKgOf, yieldFigures } from '@olive/core/calculator';
import { seasonFigures, type Milling, type SeasonTotals } from '@olive/core/diary';
import type { Decimal } from '@olive/core/numbers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { useAppNavigation } from '../../hooks/routes';
import type { Formats } from '../../i18n/formats';
import { RowList } from '../layout/ListPage';
import { TableRow, useColumnsFit } from '../lists/TableRow';

interface SeasonTableProps {
  millings: Milling[];
  totals: SeasonTotals;
  /** The milling that has just been saved, which is marked and scrolled to. */
  savedId: string | undefined;
  below: ReactNode;
}

type Row = 'head' | Milling | 'total';

const cellsOf = (
  olivesKg: Decimal,
  { oilL, yieldPercent, litresPer100Kg }: ReturnType<typeof seasonFigures>,
  formats: Formats,
) => [
  formats.exact(olivesKg),
  formats.tenths(oilL),
  formats.percent(yieldPercent),
  formats.tenths(litresPer100Kg),
];

export function SeasonTable({ millings, totals, savedId, below }: SeasonTableProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const navigation = useAppNavigation();
  const columns = [
    t('diary.columns.olives'),
    t('diary.columns.oil'),
    t('diary.columns.yield'),
    t('figures.litresPer100KgUnit'),
  ];
  // Every row takes its layout from the widest figure: a total, or olives with many decimals.
  const totalCells = cellsOf(totals.olivesKg, seasonFigures(totals), formats);
  const widths = [...totalCells, ...millings.map(({ olivesKg }) => olivesKg)].map(
    ({ length }) => length,
  );
  const table = {
    columns,
    isStacked: !useColumnsFit(columns.length, Math.max(...widths)),
  };

  function renderRow(row: Row) {
    if (row === 'head')
      return <TableRow {...table} look="head" lead={`${t('forms.date')} · ${t('diary.mill')}`} />;
    if (row === 'total')
      return (
        <TableRow
          {...table}
          testID="season-total"
          look="total"
          lead={t('diary.seasonTotal')}
          cells={totalCells}
        />
      );
    const oilKg = oilKgOf(row);
    return (
      <TableRow
        {...table}
        testID="milling-row"
        look="body"
        isNew={row.id === savedId}
        lead={[formats.day(row.date), row.millName].filter(Boolean).join(' · ')}
        cells={cellsOf(
          row.olivesKg,
          { ...oilFigures(oilKg), ...yieldFigures(row.olivesKg, oilKg) },
          formats,
        )}
        onPress={() => navigation.navigate('Milling', { id: row.id })}
      />
    );
  }

  return (
    <RowList<Row>
      rows={['head', ...millings, 'total']}
      keyOf={(row) => (typeof row === 'string' ? row : row.id)}
      revealedKey={savedId}
      renderRow={renderRow}
      below={below}
    />
  );
}
