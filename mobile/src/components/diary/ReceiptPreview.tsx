import type { ReceiptPhoto } from '@olive/core/diary';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { usePhotoUri } from '../../hooks/diary/usePhotoUri';
import { useAppNavigation } from '../../hooks/routes';
import { corner } from '../../theme';
import { controlStyles } from '../forms/controlStyles';
import { Notice } from '../ui/Notice';

interface ReceiptPreviewProps {
  photo: ReceiptPhoto;
}

/** Opens the photo full screen when tapped. */
export function ReceiptPreview({ photo }: ReceiptPreviewProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const uri = usePhotoUri(photo);
  if (uri === undefined) return null;
  if (uri === null)
    return <Notice kind="warning" testID="photo-missing" message={t('photo.missing')} />;
  return (
    <Pressable
      role="button"
      testID="open-photo"
      aria-label={t('photo.open')}
      onPress={() => navigation.navigate('Receipt', { uri })}
      style={({ pressed }) => [controlStyles.box, pressed && controlStyles.pressed]}
    >
      <Image
        source={{ uri }}
        accessibilityLabel={t('photo.title')}
        contentFit="contain"
        cachePolicy="memory"
        style={styles.photo}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({ photo: { height: 180, borderRadius: corner.control } });
