import { calculate, COST_LINES, type LoadEntry, type MillingFigures } from '@olive/core/calculator';
import { dayOf, seasonOf } from '@olive/core/calendar';
import {
  seasonCosts,
  seasonFigures,
  shownProvince,
  shownShareState,
  type Milling,
  type MillVisit,
  type SeasonTotals,
  type WaitingLoad,
} from '@olive/core/diary';
import type { Decimal } from '@olive/core/numbers';

import { unitSign } from '../../i18n/formats';
import { provinceName } from '../../i18n/provinceName';
import { day, figure, tableOf, text, type Column } from './table';
import { inUnit, type Wording } from './wording';

interface Harvest {
  olivesKg: Decimal;
  figures: MillingFigures;
}

type Visit = MillVisit & LoadEntry & Harvest;

const tenths = (value: Decimal | undefined) => figure(value, 'tenths');
const cents = (value: Decimal | undefined) => figure(value, 'hundredths');
const dayOfInstant = (instant: string) => day(dayOf(new Date(instant)));
const withFigures = <Entry extends LoadEntry>(entry: Entry) => ({
  ...entry,
  figures: calculate(entry),
});

const olivesColumn = ({ t }: Wording): Column<Harvest> => [
  inUnit(t('calculator.olives'), 'kg'),
  ({ olivesKg }) => figure(olivesKg),
];

const oilColumns = ({ t }: Wording, yieldHeader: string): Column<Harvest>[] => [
  [inUnit(t('figures.oil'), 'kg'), ({ figures }) => tenths(figures.oilKg)],
  [inUnit(t('figures.oil'), 'L'), ({ figures }) => tenths(figures.oilL)],
  [inUnit(yieldHeader, '%'), ({ figures }) => tenths(figures.yieldPercent)],
  [t('figures.litresPer100Kg'), ({ figures }) => tenths(figures.litresPer100Kg)],
];

const openingColumns = (wording: Wording): Column<Visit>[] => [
  [wording.t('forms.date'), ({ date }) => day(date)],
  [wording.t('area.season'), ({ date }) => text(seasonOf(date))],
  [wording.t('diary.mill'), ({ millName }) => text(millName)],
  olivesColumn(wording),
];

const shareColumn = ({ t }: Wording): Column<Visit> => [
  inUnit(t('calculator.millSharePercent'), '%'),
  (row) => figure(row.millSharePercent),
];

const costColumns = ({ t }: Wording): Column<Visit>[] => [
  [t('settings.currency'), ({ currency }) => text(currency)],
  [t('calculator.millFee'), ({ millFee }) => figure(millFee)],
  [
    t('calculator.millCharges'),
    ({ millFee, feeBasis }) => text(millFee && t(`calculator.feeBasis.${feeBasis}`)),
  ],
  [t('calculator.minimumFee'), ({ minimumFee }) => figure(minimumFee)],
  [t('figures.billedFee'), ({ figures }) => cents(figures.billedFee)],
  ...COST_LINES.map((line): Column<Visit> => [t(`calculator.${line}`), (row) => figure(row[line])]),
  [t('figures.totalCost'), ({ figures }) => cents(figures.totalCost)],
];

const priceColumns = ({ t }: Wording): Column<Visit>[] => [
  [t('calculator.oilPrice'), ({ oilPrice }) => figure(oilPrice)],
  [
    t('calculator.oilPriceUnit'),
    (row) => text(row.oilPrice && t(`calculator.pricePer.${row.oilPriceUnit}`)),
  ],
];

const detailColumns = ({ t, place, yesOrNo }: Wording): Column<Visit>[] => [
  [t('diary.destination'), ({ containerId }) => place(containerId)],
  [t('diary.notes'), ({ notes }) => text(notes)],
  [t('photo.title'), ({ photoName }) => yesOrNo(photoName !== null)],
];

const closingColumns = ({ t }: Wording): Column<Visit>[] => [
  [t('sheets.addedOn'), ({ createdAt }) => dayOfInstant(createdAt)],
  [t('sheets.changedOn'), ({ updatedAt }) => dayOfInstant(updatedAt)],
];

export function millingsTable(millings: Milling[], wording: Wording) {
  const { t, language } = wording;
  const provinceCell = (key: string | null) => text(key && provinceName(key, language));
  function meaningOf({ yieldBasis, millSharePercent, oilIs }: Milling) {
    if (yieldBasis) return t(`calculator.yieldBasis.${yieldBasis}`);
    return millSharePercent && t(`calculator.oilIs.${oilIs}`);
  }
  return tableOf(t('sheets.millings'), millings, withFigures<Milling>, [
    ...openingColumns(wording),
    ...oilColumns(wording, t('figures.yieldPercent')),
    [t('sheets.oilEntered'), ({ oilAmount }) => figure(oilAmount)],
    [t('calculator.oilUnit'), ({ oilUnit }) => text(unitSign(oilUnit))],
    [t('calculator.oilIsLabel'), (row) => text(meaningOf(row))],
    shareColumn(wording),
    [inUnit(t('figures.kept'), 'L'), ({ figures }) => tenths(figures.keptL)],
    [
      inUnit(t('figures.takeHomeL'), 'L'),
      ({ figures }) => tenths(figures.takeHomeL ?? figures.oilL),
    ],
    ...costColumns(wording),
    [t('figures.costPerLitre'), ({ figures }) => cents(figures.costPerLitre)],
    [t('figures.millCostPerLitre'), ({ figures }) => cents(figures.millCostPerLitre)],
    ...priceColumns(wording),
    [t('figures.takeHomeValue'), ({ figures }) => cents(figures.takeHomeValue)],
    [t('figures.keptValue'), ({ figures }) => cents(figures.keptValue)],
    ...detailColumns(wording),
    [t('sharing.title'), (row) => text(t(`shareStates.${shownShareState(row)}`))],
    [t('area.province'), (row) => provinceCell(shownProvince(row))],
    ...closingColumns(wording),
  ]);
}

export const waitingLoadsTable = (loads: WaitingLoad[], wording: Wording) =>
  tableOf(wording.t('diary.waiting'), loads, withFigures<WaitingLoad>, [
    ...openingColumns(wording),
    shareColumn(wording),
    ...costColumns(wording),
    ...priceColumns(wording),
    ...detailColumns(wording),
    ...closingColumns(wording),
  ]);

/** Each currency has columns of its own, so that a season stays one row and no column mixes two. */
export function seasonsTable(seasons: SeasonTotals[], millings: Milling[], wording: Wording) {
  const { t } = wording;
  const rows = seasons.map((season) => ({
    ...season,
    figures: seasonFigures(season),
    costs: seasonCosts(millings.filter(({ date }) => seasonOf(date) === season.seasonId)),
  }));
  type Row = (typeof rows)[number];
  const currencies = new Set(rows.flatMap(({ costs }) => costs.map(({ currency }) => currency)));
  const costColumnsIn = (currency: string): Column<Row>[] => {
    const costOf = ({ costs }: Row) => costs.find((cost) => cost.currency === currency);
    const litres = currencies.size > 1 ? `L, ${currency}` : 'L';
    return [
      [inUnit(t('figures.totalCost'), currency), (row) => cents(costOf(row)?.totalCost)],
      [inUnit(t('figures.costPerLitre'), currency), (row) => cents(costOf(row)?.costPerLitre)],
      [inUnit(t('figures.paidInOil'), litres), (row) => tenths(costOf(row)?.keptL)],
      [inUnit(t('figures.takeHomeL'), litres), (row) => tenths(costOf(row)?.takeHomeL)],
      [inUnit(t('sheets.costedMillings'), currency), (row) => figure(costOf(row)?.millingCount)],
    ];
  };
  return tableOf<Row, Row>(t('sheets.seasons'), rows, (row) => row, [
    [t('area.season'), ({ seasonId }) => text(seasonId)],
    [t('sheets.millings'), ({ millingCount }) => figure(millingCount)],
    olivesColumn(wording),
    ...oilColumns(wording, t('diary.averageYield')),
    ...[...currencies].flatMap(costColumnsIn),
  ]);
}
