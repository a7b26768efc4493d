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
  state: { submission, cellar, set, saveFilling },
}: MillingRemediesProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  const { error } = submission;
  if (!(error instanceof CellarRefusal)) return null;
  const { remedies, place } = error.obstacle;
  return (
    <>
      {remedies?.fillCl && (
        <ActionButton
          look="outlined"
          testID="fill-container"
          label={t('diary.fillAndLeave', {
            name: place.name,
            litres: formats.litres(remedies.fillCl),
          })}
          onPress={saveFilling}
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
