import type { Landmark } from '@olive/core/cellar';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { keptLevelsText } from '../../i18n/cellarText';
import { Notice } from '../ui/Notice';

interface LaterMeasurementsProps {
  keptBy: Landmark[];
}

/** Says that a record comes too early to change today's level. */
export function LaterMeasurements({ keptBy }: LaterMeasurementsProps) {
  const { t } = useTranslation();
  const { formats } = useSettings();
  if (keptBy.length === 0) return null;
  return <Notice testID="measured-later" message={keptLevelsText(keptBy, t, formats).join(' ')} />;
}
