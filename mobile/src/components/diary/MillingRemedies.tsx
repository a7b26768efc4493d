import { CellarRefusal } from '@olive/core/cellar';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import type { MillingFormState } from '../../hooks/diary/useMillingForm';
import { OutflowLeads } from '../cellar/OutflowLeads';
import { ActionButton } from '../ui/ActionButton';

interface MillingRemediesProps {
  state: MillingFormState;
}

/** The ways round the cellar's refusal of a milling. */
export function MillingRemedies({
  state: { submission, cellar, set, saveWith },
}: MillingRemediesProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const { error } = submission;
  if (!(error instanceof CellarRefusal)) return null;
  const { remedies, place } = error.obstacle;
  return (
    <>
      {remedies?.enterToday && (
        <ActionButton
          look="outlined"
          testID="went-in-later"
          label={t('cellar.wentInLater')}
          onPress={() => saveWith({ wentInLater: true })}
        />
      )}
      {remedies?.fillCl && (
        <ActionButton
          look="outlined"
          testID="fill-container"
          label={t('diary.fillAndLeave', {
            name: place.name,
            litres: formats.litres(remedies.fillCl),
          })}
          onPress={() => saveWith({ fillContainer: true, wentInLater: remedies.wentInLater })}
        />
      )}
      {remedies?.leaveUnassigned && (
        <ActionButton
          look="outlined"
          testID="use-unassigned"
          label={t('diary.leaveUnassigned')}
          onPress={() => set({ containerId: null })}
        />
      )}
      {cellar && <OutflowLeads error={error} cellar={cellar} />}
    </>
  );
}
