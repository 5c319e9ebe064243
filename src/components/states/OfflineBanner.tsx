import { useIsFocused } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLanguage } from '../../hooks/useLanguage';
import { formatTimeOrDate } from '../../utils/date-format';
import { Banner, type BannerProps } from './Banner';

interface OfflineBannerProps extends Pick<BannerProps, 'isInset' | 'style'> {
  /** When the displayed data was fetched: its query's `fulfilledTimeStamp`. */
  updatedAt?: number;
}

/** Renders nothing while online. */
export function OfflineBanner({
  updatedAt,
  ...bannerProps
}: OfflineBannerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOffline = useIsOffline();
  // Screens that are out of view stay mounted, each with its own banner.
  const isFocused = useIsFocused();
  useAnnouncement(isOffline && isFocused ? t('errors.offline') : undefined);

  return isOffline ? (
    <Banner
      {...bannerProps}
      tone="warning"
      icon={WifiOff}
      message={t('errors.offline')}
      detail={
        updatedAt
          ? t('errors.updatedAt', {
              time: formatTimeOrDate(updatedAt, language),
            })
          : undefined
      }
    />
  ) : null;
}
