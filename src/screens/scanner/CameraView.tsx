import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useServices } from '../../platform/ServicesProvider';
import { darkColors } from '../../themes/colors';
import { screenMargin, spacing } from '../../themes/metrics';
import { ThemeProvider } from '../../themes/theme';
import { ScanStatus } from './ScanStatus';
import { useSeminarLookup } from './useSeminarLookup';
import { Viewfinder } from './Viewfinder';

const ERROR_DURATION_MS = 6000;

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
  const { error, isLoading, openSeminar, clearError } = useSeminarLookup(
    t('scanner.foreignQrCode'),
  );

  // The camera keeps scanning, so an old error would seem to concern the code in view.
  useEffect(() => {
    if (error) {
      const timer = setTimeout(clearError, ERROR_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [error, clearError]);

  return (
    // The controls lie over the camera image, so they are dark in both themes.
    <ThemeProvider appearance="dark">
      <View style={styles.camera}>
        {isPermitted && (
          <Scanner
            isActive={isActive}
            isTorchOn={isTorchOn && isActive}
            onScan={openSeminar}
            onReady={camera => setHasTorch(camera.hasTorch)}
            onUnavailable={onUnavailable}
          />
        )}
        <View style={styles.target}>
          <Viewfinder hasError={error !== undefined} />
        </View>
        <View style={styles.controls}>
          <View style={styles.status}>
            <ScanStatus error={error} isLoading={isLoading} />
          </View>
          {hasTorch && (
            <IconButton
              variant={isTorchOn ? 'primary' : 'floating'}
              icon={isTorchOn ? Flashlight : FlashlightOff}
              accessibilityLabel={t(
                isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn',
              )}
              onPress={() => setIsTorchOn(!isTorchOn)}
              style={!isTorchOn && styles.idleTorch}
            />
          )}
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, overflow: 'hidden', backgroundColor: darkColors.surface },
  target: {
    flex: 1,
    justifyContent: 'center',
    paddingTop: spacing.xl,
    pointerEvents: 'none',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: screenMargin,
  },
  status: { flex: 1 },
  idleTorch: { borderWidth: 1, borderColor: darkColors.controlBorder },
});
