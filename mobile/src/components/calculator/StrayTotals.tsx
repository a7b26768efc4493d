import { fieldsOfTotal, isTotalIn, totalsOf, WEIGHED_FIELDS } from '@olive/core/calculator';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import type { Calculation } from '../../hooks/calculator/useCalculation';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';

interface StrayTotalsProps {
  calculation: Calculation;
}

/** Says where a list of weighings and its field disagree. */
export function StrayTotals({ calculation: { draft, partialEntry, change } }: StrayTotalsProps) {
  const { t } = useTranslation();
  const { language, formats } = useSettings();
  return totalsOf(draft.tallies, language)
    .filter((list) => !isTotalIn(list, partialEntry[WEIGHED_FIELDS[list.weighed]], draft.oilUnit))
    .map((list) => {
      const total = list.total && formats.amount(list.total, list.unit);
      const message = total ? t('addUp.stray', { total }) : t('addUp.noTotal');
      return (
        <Notice
          key={list.weighed}
          kind="warning"
          testID={`stray-${list.weighed}`}
          message={formats.labelled(t(`calculator.${list.weighed}`), message)}
        >
          {total && (
            <ActionButton
              look="outlined"
              testID={`use-total-${list.weighed}`}
              label={t('amounts.useInstead', { value: total })}
              onPress={() => change(fieldsOfTotal(list, language))}
            />
          )}
        </Notice>
      );
    });
}
