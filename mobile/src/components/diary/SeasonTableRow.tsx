import { oilKgOf, seasonFigures, type Milling, type SeasonTotals } from '@olive/core/diary';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { useAppNavigation } from '../../hooks/routes';
import { TableRow } from '../lists/TableRow';

export type SeasonTableEntry = 'head' | Milling | SeasonTotals;

interface SeasonTableRowProps {
  entry: SeasonTableEntry;
}

export function SeasonTableRow({ entry }: SeasonTableRowProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const navigation = useAppNavigation();
  const columns = [
    t('diary.columns.olives'),
    t('diary.columns.oil'),
    t('diary.columns.yield'),
    t('figures.litresPer100KgUnit'),
  ];
  if (entry === 'head') {
    return (
      <TableRow look="head" lead={`${t('forms.date')} · ${t('diary.mill')}`} cells={columns} />
    );
  }

  const isMilling = 'id' in entry;
  const figures = seasonFigures(
    isMilling ? { olivesKg: entry.olivesKg, oilKg: oilKgOf(entry) } : entry,
  );
  const cells = [
    formats.exact(figures.olivesKg),
    formats.tenths(figures.oilL),
    formats.percent(figures.yieldPercent),
    formats.tenths(figures.litresPer100Kg),
  ];
  const lead = isMilling
    ? [formats.day(entry.date), entry.millName].filter(Boolean).join(' · ')
    : t('diary.seasonTotal');
  return (
    <TableRow
      testID={isMilling ? 'milling-row' : 'season-total'}
      look={isMilling ? 'body' : 'total'}
      lead={lead}
      cells={cells}
      spokenLabel={[lead, ...cells.map((cell, column) => `${columns[column]}: ${cell}`)].join(', ')}
      onPress={isMilling ? () => navigation.navigate('Milling', { id: entry.id }) : undefined}
    />
  );
}
