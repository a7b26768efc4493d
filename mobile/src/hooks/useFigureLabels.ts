import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** The results' labels, looked up once a language and not at each keystroke. */
export function useFigureLabels() {
  const { t } = useTranslation();
  return useMemo(() => t('figures', { returnObjects: true }), [t]);
}
