import { isPaidInOilAlone, type MillingFigures } from '@olive/core/calculator';
import type { Milling } from '@olive/core/diary';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { costTexts } from '../../i18n/termsText';
import { CostHeadline } from '../calculator/CostHeadline';
import { MoneyRow } from '../calculator/MoneyRow';
import { OilRow } from '../calculator/OilRow';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';

const WORKED_OUT = [
  'billedFee',
  'totalCost',
  'millCostPerLitre',
  'takeHomeValue',
  'keptValue',
] as const;

interface MillingCostsProps {
  milling: Milling;
  figures: MillingFigures;
}

/** The costs as they were entered and in their own currency, then what follows from them. */
export function MillingCosts({ milling, figures }: MillingCostsProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const { currency } = milling;
  const { costPerLitre, keptKg, keptL } = figures;
  const entered = costTexts(milling, currency, t, formats);
  if (entered.length === 0) return null;
  return (
    <>
      <CostHeadline
        costPerLitre={costPerLitre}
        keptL={keptL}
        currencyCode={currency}
        isInOil={isPaidInOilAlone(milling)}
      />
      <AppText testID="milling-costs" tone="soft">
        {entered.join('\n')}
      </AppText>
      {(keptL || WORKED_OUT.some((name) => figures[name])) && (
        <Panel>
          <OilRow name="kept" label={t('figures.kept')} kg={keptKg} litres={keptL} />
          {WORKED_OUT.map((name) => (
            <MoneyRow key={name} name={name} value={figures[name]} currencyCode={currency} />
          ))}
        </Panel>
      )}
    </>
  );
}
