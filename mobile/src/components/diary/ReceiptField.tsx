import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReceiptPicker } from '../../hooks/diary/useReceiptPicker';
import { controlStyles } from '../forms/controlStyles';
import { ButtonGrid } from '../layout/ButtonGrid';
import { Revealed } from '../layout/Revealed';
import { Stack } from '../layout/Stack';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { OpenSettingsButton } from '../ui/OpenSettingsButton';
import { Working } from '../ui/Working';
import { ReceiptPreview } from './ReceiptPreview';

interface ReceiptFieldProps {
  picker: ReceiptPicker;
}

export function ReceiptField({ picker }: ReceiptFieldProps) {
  const { t } = useTranslation();
  const { photo, status, pick, remove } = picker;
  const busy = status === 'working';
  return (
    <View style={controlStyles.labelled}>
      <AppText variant="label">{t('photo.title')}</AppText>
      <Stack>
        {photo && <ReceiptPreview photo={photo} />}
        {busy && <Working testID="photo-working" message={t('photo.working')} />}
        {status === 'denied' && (
          <Notice kind="warning" testID="photo-denied" message={t('photo.denied')}>
            <OpenSettingsButton />
          </Notice>
        )}
        {status === 'failed' && (
          <Revealed>
            <Notice kind="error" testID="photo-failed" message={t('photo.failed')} />
          </Revealed>
        )}
        <ButtonGrid>
          {(['camera', 'gallery'] as const).map((source) => (
            <ActionButton
              key={source}
              look="outlined"
              testID={`photo-${source}`}
              label={t(`photo.${source}`)}
              disabled={busy}
              onPress={() => pick(source)}
            />
          ))}
          {photo && (
            <ActionButton
              look="danger"
              testID="photo-remove"
              label={t('photo.remove')}
              disabled={busy}
              onPress={remove}
            />
          )}
        </ButtonGrid>
      </Stack>
    </View>
  );
}
