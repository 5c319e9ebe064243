import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';

import { isOfflineError } from '../../services/api/api-error';
import { Banner, type BannerProps } from './Banner';
import type { QueryStatus } from './QueryPlaceholder';

interface RefreshFailureBannerProps extends Pick<
  BannerProps,
  'message' | 'isInset' | 'style'
> {
  query: QueryStatus;
}

/** Says that the server refused to update the displayed data. `OfflineBanner` covers a missing connection. */
export function RefreshFailureBanner({
  query: { error, isFetching, refetch },
  ...bannerProps
}: RefreshFailureBannerProps) {
  const { t } = useTranslation();

  return error && !isOfflineError(error) ? (
    <Banner
      {...bannerProps}
      tone="warning"
      icon={CloudAlert}

      action={{
        label: t('common.retry'),
        onPress: refetch,
        isLoading: isFetching,
      }}
    />
  ) : null;
}
