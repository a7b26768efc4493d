import { MEASURES, WEIGHED } from '@olive/core/calculator';
import { useTranslation } from 'react-i18next';

import { WeighingEntry } from '../components/calculator/WeighingEntry';
import { WeighingRow } from '../components/calculator/WeighingRow';
import { AmountRow } from '../components/forms/AmountRow';
import { SegmentedChoice } from '../components/forms/SegmentedChoice';
import { Columns } from '../components/layout/Columns';
import { FootBar } from '../components/layout/FootBar';
import { ListPage } from '../components/layout/ListPage';
import { TapShield } from '../components/layout/TapShield';
import { ActionButton } from '../components/ui/ActionButton';
import { FigureTile } from '../components/ui/FigureTile';
import { Notice } from '../components/ui/Notice';
import { useSettings } from '../context/SettingsContext';
import { useAddUp } from '../hooks/calculator/useAddUp';
import type { ScreenProps } from '../hooks/routes';

export function AddUpScreen({ route }: ScreenProps<'AddUp'>) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const list = useAddUp(route.params);
  const { weighed, unit, total, totals, problem, offeredTare } = list;

  return (
    <>
      <ListPage
        testID="add-up-page"
        title={t('addUp.title')}
        onBack={list.leave}
        above={
          <>
            <SegmentedChoice
              unlabelled
              id="addUp"
              label={t('addUp.title')}
              values={WEIGHED}
              labelOf={(value) => t(`calculator.${value}`)}
              selected={weighed}
              onSelect={list.setWeighed}
            />
            <Columns>
              <FigureTile
                wide
                testID="weighings-total"
                label={t(list.tare.reading.state === 'ok' ? 'addUp.totalLessTare' : 'addUp.total')}
                figure={total && formats.exact(total)}
                unit={unit}
              />
              {weighed === 'oil' && (
                <SegmentedChoice
                  beside
                  id="addUpUnit"
                  label={t('calculator.oilUnit')}
                  values={MEASURES}
                  labelOf={(value) => value}
                  spokenLabelOf={(value) => t(`calculator.oilIn.${value}`)}
                  selected={unit}
                  onSelect={list.setUnit}
                />
              )}
            </Columns>
            <WeighingEntry entry={list.entry} onAdd={list.add} />
            {problem && <Notice kind="error" testID="problem-weighings" message={problem} />}
            {unit === 'kg' && <AmountRow amounts={[list.tare]} nextId="weighing" />}
            {unit === 'kg' && offeredTare && (
              <ActionButton
                look="outlined"
                testID="last-tare"
                label={t('addUp.lastTare', { tare: formats.kilograms(offeredTare) })}
                onPress={list.takeLastTare}
              />
            )}
          </>
        }
        rows={list.rows}
        keyOf={({ number }) => String(number)}
        renderRow={(row) => (
          <WeighingRow
            {...row}
            unit={unit}
            isMended={row.number === list.entry.mended}
            onMend={list.mend}
            onRemove={list.remove}
          />
        )}
        footer={
          <FootBar>
            <ActionButton
              testID="weighings-use"
              label={
                totals.length > 0
                  ? t('amounts.useInstead', { value: totals.join(' · ') })
                  : t('addUp.useTotal')
              }
              disabled={totals.length === 0 || problem !== null}
              onPress={list.putInFields}
            />
          </FootBar>
        }
      />
      {list.removals > 0 && <TapShield key={list.removals} />}
    </>
  );
}
