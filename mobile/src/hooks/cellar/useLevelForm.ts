import type { Place } from '@olive/core/cellar';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { correctLevel } from '../../services/movementService';
import { useLitres } from './useLitres';
import { useSubmission } from '../useSubmission';

export function useLevelForm(place: Place) {
  const { t } = useTranslation();
  const services = useServices();
  const level = useLitres({ id: 'level', label: t('cellar.realLevel'), mayBeZero: true });
  const submission = useSubmission({ values: level.typed, isValid: level.isValid });
  return {
    level,
    submission,
    save: () => submission.save(() => correctLevel(services, place.id, level.cl)),
  };
}
