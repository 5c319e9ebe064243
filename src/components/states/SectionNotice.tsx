import { useTranslation } from 'react-i18next';

import type { IconGlyph } from '../text/Icon';
import { Banner } from './Banner';
import type { QueryStatus } from './QueryPlaceholder';

interface SectionNoticeProps {
  icon: IconGlyph;
  message: string;
  /** Offers Retry for this query. */
  failedQuery?: QueryStatus;
}

/** Stands in for the content of one section, which must not alarm about the whole page. */
export function SectionNotice({
  icon,
  message,
  failedQuery,
}: SectionNoticeProps) {
  const { t } = useTranslation();

  return (
    <Banner
      tone="neutral"
      icon={icon}
      message={message}
      action={
        failedQuery && {
          label: t('common.retry'),
          onPress: failedQuery.refetch,
          isLoading: failedQuery.isFetching,
        }
      }
    />
  );
}
