import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { isOfflineError } from '../../services/api/api-error';
import { Banner } from './Banner';

interface RefreshFailureBannerProps {
  error: unknown;
  message: string;
  isRetrying: boolean;
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Says that the server refused to update the displayed data. `OfflineBanner` covers a missing connection. */
export function RefreshFailureBanner({
  error,
  message,
  isRetrying,
  onRetry,
  style,
}: RefreshFailureBannerProps) {
  const { t } = useTranslation();

  return error && !isOfflineError(error) ? (
    <Banner
      tone="warning"
      icon={CloudAlert}
      message={message}
      action={{
        label: t('common.retry'),
        onPress: onRetry,
        isLoading: isRetrying,
      }}
      style={style}
    />
  ) : null;
}
