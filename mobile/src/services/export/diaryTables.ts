import { calculate, type MillingFigures } from '@olive/core/calculator';
import { dayOf, seasonOf } from '@olive/core/calendar';
import { seasonFigures, type Milling, type SeasonTotals } from '@olive/core/diary';
import type { Decimal } from '@olive/core/numbers';

import { provinceName } from '../../i18n/provinceName';
import { day, figure, tableOf, text, type Column } from './table';
import { inUnit, type Wording } from './wording';

interface Harvest {
  olivesKg: Decimal;
  figures: MillingFigures;
}

const tenths = (value: Decimal | undefined) => figure(value, 'tenths');
const cents = (value: Decimal | undefined) => figure(value, 'hundredths');
const dayOfInstant = (instant: string) => day(dayOf(new Date(instant)));

const harvestColumns = ({ t }: Wording, yieldHeader: string): Column<Harvest>[] => [
  [inUnit(t('calculator.olives'), 'kg'), ({ olivesKg }) => figure(olivesKg)],
  [inUnit(t('figures.oil'), 'kg'), ({ figures }) => tenths(figures.oilKg)],
  [inUnit(t('figures.oil'), 'L'), ({ figures }) => tenths(figures.oilL)],
  [inUnit(yieldHeader, '%'), ({ figures }) => tenths(figures.yieldPercent)],
  [t('figures.litresPer100Kg'), ({ figures }) => tenths(figures.litresPer100Kg)],
];

const costColumns = ({ t }: Wording): Column<Milling & Harvest>[] => [
  [t('settings.currency'), ({ currency }) => text(currency)],
  [t('calculator.millFee'), ({ millFee }) => figure(millFee)],
  [
    t('calculator.millCharges'),
    ({ millFee, feeBasis }) => text(millFee && t(`calculator.feeBasis.${feeBasis}`)),
  ],
  [t('calculator.minimumFee'), ({ minimumFee }) => figure(minimumFee)],
  [t('figures.billedFee'), ({ figures }) => cents(figures.billedFee)],
  [t('calculator.transport'), ({ transport }) => figure(transport)],
  [t('calculator.other'), ({ otherCosts }) => figure(otherCosts)],
  [t('figures.totalCost'), ({ figures }) => cents(figures.totalCost)],
  [t('figures.costPerLitre'), ({ figures }) => cents(figures.costPerLitre)],
];

export function millingsTable(millings: Milling[], wording: Wording) {
  const { t, language, place, yesOrNo } = wording;
  const withFigures = (milling: Milling) => ({ ...milling, figures: calculate(milling) });
  return tableOf(t('sheets.millings'), millings, withFigures, [
    [t('forms.date'), ({ date }) => day(date)],
    [t('area.season'), ({ date }) => text(seasonOf(date))],
    [t('diary.mill'), ({ millName }) => text(millName)],
    ...harvestColumns(wording, t('figures.yieldPercent')),
    [t('sheets.oilEntered'), ({ oilAmount }) => figure(oilAmount)],
    [t('calculator.oilUnit'), ({ oilUnit }) => text(oilUnit)],
    [inUnit(t('calculator.millSharePercent'), '%'), (row) => figure(row.millSharePercent)],
    [
      inUnit(t('figures.takeHomeL'), 'L'),
      ({ figures }) => tenths(figures.takeHomeL ?? figures.oilL),
    ],
    ...costColumns(wording),
    [t('diary.destination'), ({ containerId }) => place(containerId)],
    [t('diary.notes'), ({ notes }) => text(notes)],
    [t('photo.title'), ({ photoName }) => yesOrNo(photoName !== null)],
    [t('sharing.title'), ({ shareState }) => text(t(`shareStates.${shareState}`))],
    [t('area.province'), ({ shareProvince: key }) => text(key && provinceName(key, language))],
    [t('sheets.addedOn'), ({ createdAt }) => dayOfInstant(createdAt)],
    [t('sheets.changedOn'), ({ updatedAt }) => dayOfInstant(updatedAt)],
  ]);
}

export function seasonsTable(seasons: SeasonTotals[], wording: Wording) {
  const { t } = wording;
  const withFigures = (season: SeasonTotals) => ({ ...season, figures: seasonFigures(season) });
  return tableOf(t('sheets.seasons'), seasons, withFigures, [
    [t('area.season'), ({ seasonId }) => text(seasonId)],
    [t('sheets.millings'), ({ millingCount }) => figure(millingCount)],
    ...harvestColumns(wording, t('diary.averageYield')),
  ]);
}
