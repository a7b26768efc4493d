import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageFrame } from '../components/layout/PageFrame';
import { useAppNavigation, type ScreenProps } from '../hooks/routes';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { bottom } = useSafeAreaInsets();
  return (
    <PageFrame testID="receipt" title={t('photo.title')} onBack={navigation.goBack}>
      <Image
        testID="receipt-photo"
        source={{ uri: route.params.uri }}
        accessibilityLabel={t('photo.title')}
        contentFit="contain"
        cachePolicy="memory"
        style={[styles.photo, { marginBottom: bottom }]}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1 } });
