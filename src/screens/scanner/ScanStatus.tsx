import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ErrorBanner } from '../../components/states/ErrorBanner';
import { Text } from '../../components/text/Text';
import { radii, spacing } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';

interface ScanStatusProps {
  error: string | undefined;
  isLoading: boolean;
}

/** The instruction over the camera image, or the progress or failure of the last scan. */
export function ScanStatus({ error, isLoading }: ScanStatusProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (error) {
    return <ErrorBanner message={error} />;
  }

  return (
    <View style={styles.status}>
      {isLoading && <ActivityIndicator aria-hidden color={colors.text} />}
      <Text variant="captionStrong" style={styles.text}>
        {t(isLoading ? 'common.loading' : 'scanner.instruction')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: 'rgba(0, 0, 0, 0.65)',
  },
  text: { flex: 1 },
});
