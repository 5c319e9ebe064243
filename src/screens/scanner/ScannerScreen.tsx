import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { useServices } from '../../platform/ServicesProvider';
import { spacing } from '../../themes/metrics';
import { CameraView } from './CameraView';
import { CodeForm } from './CodeForm';
import { useCameraPermission } from './useCameraPermission';

export function ScannerScreen() {
  const { t } = useTranslation();
  const permission = useCameraPermission();
  const [hasCamera, setHasCamera] = useState(true);
  const isDenied = permission === 'denied';
  const showsCamera = hasCamera && !isDenied;

  return (
    <Screen>
      <StackHeader title={t('scanner.title')} />
      {showsCamera && (
        <CameraView
          isPermitted={permission === 'granted'}
          onUnavailable={() => setHasCamera(false)}
        />
      )}
      <ScreenScrollView
        style={showsCamera && styles.panel}
        contentContainerStyle={showsCamera && styles.panelContent}
      >
        {!showsCamera && <CameraExplanation isDenied={isDenied} />}
        <OfflineBanner />
        <CodeForm />
      </ScreenScrollView>
    </Screen>
  );
}

function CameraExplanation({ isDenied }: { isDenied: boolean }) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const reason = isDenied ? 'denied' : 'unavailable';
  const settingsAction = {
    label: t('common.openSettings'),
    variant: 'outline' as const,
    onPress: () => permissions.openSettings(),
  };

  return (
    // Keeps `EmptyState` at its own height, so that the code field follows directly.
    <View>
      <EmptyState
        isCompact
        icon={CameraOff}
        tone="neutral"
        title={t(`scanner.${reason}.title`)}
        message={t(`scanner.${reason}.message`)}
        action={isDenied ? settingsAction : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0 },
  panelContent: { paddingTop: spacing.lg },
});
