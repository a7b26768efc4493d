import { useTranslation } from 'react-i18next';

import { useProvincePicker } from '../../hooks/area/useProvincePicker';
import { useSharingSettings } from '../../hooks/settings/useSharingSettings';
import { SectionTitle } from '../layout/SectionTitle';
import { SwitchRow } from '../lists/SwitchRow';
import { TapRow } from '../lists/TapRow';
import { ActionButton } from '../ui/ActionButton';
import { FailureNotice } from '../ui/FailureNotice';
import { FigureRow } from '../ui/FigureRow';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';

export function SharingSettings() {
  const { t } = useTranslation();
  const province = useProvincePicker();
  const { isSetUp, shareDefault, setShareDefault, counts, delay, retry, isRetrying, error } =
    useSharingSettings();
  const title = <SectionTitle title={t('sharing.title')} />;
  if (!isSetUp) {
    return (
      <>
        {title}
        <Notice message={t('area.notSetUp')} />
      </>
    );
  }
  return (
    <>
      {title}
      <Panel flush>
        <TapRow
          testID="setting-province"
          title={t('area.province')}
          value={province.name}
          onPress={province.pick}
        />
        <SwitchRow
          testID="setting-share"
          title={t('sharing.byDefault')}
          detail={t('sharing.whatLeaves')}
          isOn={shareDefault}
          onChange={setShareDefault}
        />
      </Panel>
      {counts && (
        <Panel>
          <FigureRow testID="pending-count" label={t('sharing.pendingCount')}>
            {String(counts.pending)}
          </FigureRow>
          {counts.unconfirmed > 0 && (
            <FigureRow testID="unconfirmed-count" label={t('shareStates.unconfirmed')}>
              {String(counts.unconfirmed)}
            </FigureRow>
          )}
          {counts.failed > 0 && (
            <FigureRow testID="failed-count" label={t('sharing.failedCount')}>
              {String(counts.failed)}
            </FigureRow>
          )}
          {counts.refusals.map((cause) => (
            <Notice
              key={cause}
              kind="warning"
              testID="share-refusal"
              message={t(`sharing.refused.${cause}`)}
            />
          ))}
          {delay && <Notice kind="error" testID="retry-outcome" message={t(`sharing.${delay}`)} />}
          <ActionButton
            look="outlined"
            testID="retry"
            label={t(isRetrying ? 'sharing.sending' : 'sharing.retry')}
            disabled={isRetrying || counts.retriable === 0}
            onPress={retry}
          />
        </Panel>
      )}
      <FailureNotice error={error ?? province.error} during="save" />
    </>
  );
}
