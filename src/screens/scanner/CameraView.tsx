import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { ErrorBanner } from '../../components/states/ErrorBanner';
import { Text } from '../../components/text/Text';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useServices } from '../../platform/ServicesProvider';
import { darkColors } from '../../themes/colors';
import { radii, screenMargin, spacing } from '../../themes/metrics';
import { ThemeProvider } from '../../themes/theme';
import { useSeminarLookup } from './useSeminarLookup';
import { Viewfinder } from './Viewfinder';

interface CameraViewProps {
  /** False while the system's prompt is open. */
  isPermitted: boolean;
  onUnavailable: () => void;
}

export function CameraView({ isPermitted, onUnavailable }: CameraViewProps) {
  const { t } = useTranslation();
  const { Scanner } = useServices();
  const isFocused = useIsFocused();
  const isActive = useIsAppActive() && isFocused;
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lookup = useSeminarLookup(t('scanner.foreignQrCode'));

  return (
    // The controls lie over the camera image, so they are dark in both themes.
    <ThemeProvider appearance="dark">
      <View style={styles.camera}>
        {isPermitted && (
          <Scanner
            isActive={isActive}
            isTorchOn={isTorchOn && isActive}
            onScan={lookup.openSeminar}
            onReady={camera => setHasTorch(camera.hasTorch)}
            onUnavailable={onUnavailable}
          />
        )}
        <View style={styles.overlay}>
          <Viewfinder hasError={lookup.error !== undefined} />
          <View style={styles.status}>
            {lookup.error ? (
              <ErrorBanner message={lookup.error} />
            ) : (
              <View style={styles.instruction}>
                {lookup.isLoading && (
                  <ActivityIndicator aria-hidden color={darkColors.text} />
                )}
                <Text variant="captionStrong" style={styles.instructionText}>
                  {t(
                    lookup.isLoading ? 'common.loading' : 'scanner.instruction',
                  )}
                </Text>
              </View>
            )}
          </View>
        </View>
        {hasTorch && (
          <IconButton
            variant={isTorchOn ? 'primary' : 'floating'}
            icon={isTorchOn ? Flashlight : FlashlightOff}
            accessibilityLabel={t(
              isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn',
            )}
            onPress={() => setIsTorchOn(!isTorchOn)}
            style={styles.torch}
          />
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, overflow: 'hidden', backgroundColor: darkColors.surface },
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: screenMargin,
    pointerEvents: 'none',
  },
  status: { width: '100%', maxWidth: 280 },
  instruction: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: 'rgba(0, 0, 0, 0.65)',
  },
  instructionText: { flexShrink: 1, textAlign: 'center' },
  torch: { position: 'absolute', top: spacing.md, end: spacing.md },
});
