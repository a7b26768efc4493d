import type { WaitingLoad } from '@olive/core/diary';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { useShieldOnLeaving } from '../layout/ShieldedScreen';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';

interface FinishOfferProps {
  loads: WaitingLoad[];
  onFinish(load: WaitingLoad): void;
}

/** The waiting loads whose olives are those of a new milling. */
export function FinishOffer({ loads, onFinish }: FinishOfferProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  useShieldOnLeaving();
  return (
    <Notice kind="warning" testID="finish-offer" message={t('diary.sameAsWaiting')}>
      {loads.map((load) => (
        <ActionButton
          key={load.id}
          testID="finish-waiting"
          label={t('diary.finishLoad', {
            load: [formats.day(load.date), load.millName].filter(Boolean).join(' · '),
          })}
          onPress={() => onFinish(load)}
        />
      ))}
    </Notice>
  );
}
