import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PanAxis } from '../components/diary/PanAxis';
import { ButtonGrid } from '../components/layout/ButtonGrid';
import { FootBar } from '../components/layout/FootBar';
import { PageFrame } from '../components/layout/PageFrame';
import { ActionButton } from '../components/ui/ActionButton';
import { useAppNavigation, type ScreenProps } from '../hooks/routes';

/** Enough to show a stored photo pixel for pixel on a small phone. */
const LARGEST_ZOOM = 5;

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [zoom, setZoom] = useState(1);
  const [{ width, height }, setRoom] = useState({ width: 0, height: 0 });

  const controls = (
    <FootBar>
      <ButtonGrid>
        <ActionButton
          look="outlined"
          testID="zoom-out"
          label={`− ${t('photo.zoomOut')}`}
          disabled={zoom === 1}
          onPress={() => setZoom(zoom - 1)}
        />
        <ActionButton
          look="outlined"
          testID="zoom-in"
          label={`+ ${t('photo.zoomIn')}`}
          disabled={zoom === LARGEST_ZOOM}
          onPress={() => setZoom(zoom + 1)}
        />
      </ButtonGrid>
    </FootBar>
  );

  return (
    <PageFrame
      testID="receipt"
      title={t('photo.title')}
      onBack={navigation.goBack}
      footer={controls}
    >
      <View
        testID="receipt-window"
        style={styles.window}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      >
        <PanAxis room={height}>
          <PanAxis horizontal room={width}>
            <Image
              testID="receipt-photo"
              source={{ uri: route.params.uri }}
              accessibilityLabel={t('photo.title')}
              contentFit="contain"
              cachePolicy="memory"
              allowDownscaling={false}
              style={{ width: width * zoom, height: height * zoom }}
            />
          </PanAxis>
        </PanAxis>
      </View>
    </PageFrame>
  );
}

const styles = StyleSheet.create({ window: { flex: 1 } });
