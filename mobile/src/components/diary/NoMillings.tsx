import { useTranslation } from 'react-i18next';

import { BlankSlate } from '../layout/BlankSlate';
import { AddMillingButton } from './AddMillingButton';

export function NoMillings() {
  const { t } = useTranslation();
  return (
    <BlankSlate glyph="book-outline" title={t('diary.empty')} message={t('diary.emptyHint')}>
      <AddMillingButton />
    </BlankSlate>
  );
}
