import { calculate } from '@olive/core/calculator';
import { useTranslation } from 'react-i18next';

import { YieldReadout } from '../components/calculator/YieldReadout';
import { MillingCosts } from '../components/diary/MillingCosts';
import { MillingFacts } from '../components/diary/MillingFacts';
import { ReceiptPreview } from '../components/diary/ReceiptPreview';
import { DeleteButton } from '../components/forms/DeleteButton';
import { ScrollPage } from '../components/layout/ScrollPage';
import { SectionTitle } from '../components/layout/SectionTitle';
import { WaitingPage } from '../components/layout/WaitingPage';
import { AppText } from '../components/ui/AppText';
import { FailureNotice } from '../components/ui/FailureNotice';
import { useMilling } from '../hooks/diary/useMilling';
import { useAppNavigation, type ScreenProps } from '../hooks/routes';

export function MillingScreen({ route }: ScreenProps<'Milling'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { query, error, edit, remove } = useMilling(route.params.id);
  const topBar = { title: t('movementKinds.milling'), onBack: navigation.goBack };

  if (query.status !== 'ready' || !query.data) return <WaitingPage {...topBar} query={query} />;
  const { milling } = query.data;
  const figures = calculate(milling);
  return (
    <ScrollPage
      {...topBar}
      testID="milling"
      action={{ label: t('common.edit'), testID: 'edit', onPress: () => edit(milling) }}
    >
      <YieldReadout figures={figures} />
      <MillingCosts milling={milling} figures={figures} />
      <MillingFacts {...query.data} />
      {milling.notes !== '' && (
        <>
          <SectionTitle title={t('diary.notes')} />
          <AppText testID="milling-notes">{milling.notes}</AppText>
        </>
      )}
      {milling.photoName !== null && (
        <>
          <SectionTitle title={t('photo.title')} />
          <ReceiptPreview photo={{ storedName: milling.photoName }} />
        </>
      )}
      <FailureNotice error={error} during="save" />
      <DeleteButton label={t('diary.deleteMilling')} onPress={() => remove(milling)} />
    </ScrollPage>
  );
}
