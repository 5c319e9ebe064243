import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLanguage } from '../../hooks/useLanguage';
import { formatTimeOrDate } from '../../utils/date-format';
import { Banner } from './Banner';

interface OfflineBannerProps {
  /** When the displayed data was fetched: its query's `fulfilledTimeStamp`. */
  updatedAt?: number;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while online. */
export function OfflineBanner({ updatedAt, style }: OfflineBannerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOffline = useIsOffline();
  useAnnouncement(isOffline ? t('errors.offline') : undefined);

  return isOffline ? (
    <Banner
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
      style={style}
    />
  ) : null;
}
