import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import type { ShareChoice } from '../../hooks/area/useShareChoice';
import { provinceName } from '../../i18n/provinceName';
import { SwitchRow } from '../lists/SwitchRow';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';

interface ShareFieldProps {
  choice: ShareChoice;
}

export function ShareField({
  choice: { isSetUp, isSent, isOn, setOn, province },
}: ShareFieldProps) {
  const { t } = useTranslation();
  const { language } = useSettings();
  if (isSent) return <Notice testID="already-shared" message={t('sharing.poolKeeps')} />;
  if (!isSetUp) return null;

  const where = province && `${t('area.province')}: ${provinceName(province, language)}.`;
  return (
    <Panel flush>
      <SwitchRow
        testID="share"
        title={t('sharing.switch')}
        detail={[t('sharing.whatLeaves'), isOn && where].filter(Boolean).join(' ')}
        isOn={isOn}
        onChange={setOn}
      />
    </Panel>
  );
}
