import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
  title?: string;
  isRetrying?: boolean;
  isCompact?: boolean;
}

/** Replaces content that could not be loaded. */
export function ErrorState({
  message,
  onRetry,
  title,
  isRetrying,
  isCompact,
}: ErrorStateProps) {
  const { t } = useTranslation();
  useAnnouncement(message);

  return (
    <EmptyState
      icon={CloudAlert}
      tone="warning"
      title={title ?? t('common.loadFailed')}
      message={message}
      action={{
        label: t('common.retry'),
        onPress: onRetry,
        isLoading: isRetrying,
      }}
      isCompact={isCompact}
    />
  );
}
