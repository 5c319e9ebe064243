import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { ErrorState } from '../../components/states/ErrorState';
import { useTheme } from '../../themes/theme';
import { type PhotoZoomOptions, usePhotoZoom } from './usePhotoZoom';

interface PhotoPageProps extends PhotoZoomOptions {
  url: string;
  label: string;
  onRenewUrl: () => PromiseLike<unknown>;
}

export function PhotoPage({
  url,
  label,
  onRenewUrl,
  ...zoomOptions
}: PhotoPageProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { gesture, zoomStyle } = usePhotoZoom(zoomOptions);
  const [status, setStatus] = useState<
    'loading' | 'loaded' | 'failed' | 'renewing'
  >('loading');
  const { width, height } = zoomOptions.size;

  async function retryLoading() {
    setStatus('renewing');
    await onRenewUrl();
    setStatus('loading');
  }

  if (status === 'failed' || status === 'renewing') {
    return (
      <View style={{ width, height }}>
        <ErrorState
          message={t('media.photos.failed')}
          onRetry={retryLoading}
          isRetrying={status === 'renewing'}
        />
      </View>
    );
  }
  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View style={[styles.page, { width, height }]}>
        {status === 'loading' && (
          <ActivityIndicator aria-hidden color={colors.textSecondary} />
        )}
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            accessible
            aria-label={label}
            source={{ uri: url }}
            resizeMode="contain"
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
            style={styles.photo}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center', overflow: 'hidden' },
  photo: { flex: 1 },
});
