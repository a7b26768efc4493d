import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import type { ShareChoice } from '../../hooks/area/useShareChoice';
import { provinceName } from '../../i18n/provinceName';
import { SwitchRow } from '../lists/SwitchRow';
import { TapRow } from '../lists/TapRow';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';

interface ShareFieldProps {
  choice: ShareChoice;
}

export function ShareField({ choice }: ShareFieldProps) {
  const { t } = useTranslation();
  const { language } = useSettings();
  const { isSetUp, isSent, mayHaveGone, isFixed, isOn, province } = choice;
  if (isSent) return <Notice testID="already-shared" message={t('sharing.poolKeeps')} />;
  return (
    <>
      {mayHaveGone && <Notice testID="may-have-gone" message={t('sharing.mayHaveGone')} />}
      {isSetUp && !isFixed && (
        <Panel flush>
          <SwitchRow
            testID="share"
            title={t('sharing.switch')}
            detail={t('sharing.whatLeaves')}
            isOn={isOn}
            onChange={choice.setOn}
          />
          {isOn && !mayHaveGone && (
            <TapRow
              testID="share-province"
              title={t('area.province')}
              value={province ? provinceName(province, language) : t('area.noProvince')}
              onPress={choice.pickProvince}
            />
          )}
        </Panel>
      )}
    </>
  );
}
