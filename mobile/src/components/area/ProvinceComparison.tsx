import type { SeasonId } from '@olive/core/calendar';
import type { Decimal } from '@olive/core/numbers';
import { MIN_RECORDS, standingAmong } from '@olive/core/pool';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { useProvinceStats } from '../../hooks/area/useProvinceStats';
import { Columns } from '../layout/Columns';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { FigureRow } from '../ui/FigureRow';
import { FigureTile } from '../ui/FigureTile';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Spinner } from '../ui/Spinner';
import { OwnYieldTile } from './OwnYieldTile';

interface ProvinceComparisonProps {
  province: string;
  seasonId: SeasonId;
  ownYield: Decimal | undefined;
}

/** Give it a key for each province and season, so that nothing of one shows under another. */
export function ProvinceComparison({ province, seasonId, ownYield }: ProvinceComparisonProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const { cached, isOffline, tryAgain } = useProvinceStats(province, seasonId);
  const isEnough = cached !== undefined && cached.count >= MIN_RECORDS;
  const standing = cached && ownYield && standingAmong(cached, Number(ownYield));
  const percent = (value: number | null | undefined) =>
    isEnough && typeof value === 'number' ? formats.percent(String(value)) : undefined;

  return (
    <>
      <Panel>
        <Columns>
          <OwnYieldTile ownYield={ownYield} />
          <FigureTile
            testID="province-median"
            label={t('area.median')}
            figure={percent(cached?.median)}
          />
        </Columns>
        {cached && !isEnough && (
          <Notice testID="not-enough" message={t('area.notEnough')}>
            <AppText tone="soft">{t('area.notEnoughHint', { least: MIN_RECORDS })}</AppText>
          </Notice>
        )}
        {standing && <Notice testID="standing" message={t(`area.standing.${standing}`)} />}
        {isEnough && (
          <FigureRow testID="province-range" label={t('area.middleHalf')}>
            {`${percent(cached.q1)} – ${percent(cached.q3)}`}
          </FigureRow>
        )}
        {cached && (
          <>
            <FigureRow testID="province-count" label={t('area.sampleCount')}>
              {formats.exact(cached.count)}
            </FigureRow>
            <FigureRow testID="province-date" label={t('area.updated')}>
              {formats.day(cached.fetchedOn)}
            </FigureRow>
          </>
        )}
        {!cached && !isOffline && <Spinner />}
      </Panel>
      {isOffline && (
        <Notice
          kind="warning"
          testID="offline"
          message={t(cached ? 'area.offlineCached' : 'area.offline')}
        >
          <ActionButton
            look="outlined"
            testID="try-again"
            label={t('common.tryAgain')}
            onPress={tryAgain}
          />
        </Notice>
      )}
      {cached && <AppText tone="soft">{t('area.notCounted')}</AppText>}
    </>
  );
}
