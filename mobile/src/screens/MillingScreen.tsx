import { calculate } from '@olive/core/calculator';
import { useTranslation } from 'react-i18next';

import { FailureNotice } from '../components/domain/FailureNotice';
import { MillingCosts } from '../components/domain/MillingCosts';
import { MillingFacts } from '../components/domain/MillingFacts';
import { ReceiptPreview } from '../components/domain/ReceiptPreview';
import { YieldReadout } from '../components/domain/YieldReadout';
import { ScrollPage } from '../components/layout/ScrollPage';
import { SectionTitle } from '../components/layout/SectionTitle';
import { Stack } from '../components/layout/Stack';
import { WaitingPage } from '../components/layout/WaitingPage';
import { ActionButton } from '../components/ui/ActionButton';
import { AppText } from '../components/ui/AppText';
import { useMilling } from '../hooks/useMilling';
import { useAppNavigation, type ScreenProps } from '../navigation/routes';

export function MillingScreen({ route }: ScreenProps<'Milling'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { query, error, edit, remove } = useMilling(route.params.id);
  const topBar = { title: t('movementKinds.milling'), onBack: navigation.goBack };

  if (query.status !== 'ready' || !query.data) return <WaitingPage {...topBar} query={query} />;
  const { milling, containerName } = query.data;
  const figures = calculate(milling);
  return (
    <ScrollPage
      {...topBar}
      testID="milling"
      action={{ label: t('common.edit'), testID: 'edit', onPress: () => edit(milling) }}
    >
      <MillingFacts milling={milling} containerName={containerName} />
      <YieldReadout figures={figures} />
      <MillingCosts milling={milling} figures={figures} />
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
      <Stack atFoot>
        <FailureNotice error={error} during="save" />
        <ActionButton
          look="danger"
          testID="delete"
          label={t('diary.deleteMilling')}
          onPress={() => remove(milling)}
        />
      </Stack>
    </ScrollPage>
  );
}
