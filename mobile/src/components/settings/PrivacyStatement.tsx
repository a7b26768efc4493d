import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../layout/SectionTitle';
import { AppText } from '../ui/AppText';

export function PrivacyStatement() {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('privacy.title')} />
      <AppText tone="soft">{t('privacy.onThePhone')}</AppText>
      <AppText tone="soft">{t('privacy.whatIsSent')}</AppText>
    </>
  );
}
