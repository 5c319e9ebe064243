import { useNavigation } from '@react-navigation/native';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/states/EmptyState';
import type { Segment } from '../../services/bookings/segments';

/** Without `segment`, it says that the user has no bookings at all. */
export function EmptySegment({ segment }: { segment?: Segment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const textKey = segment
    ? (`bookings.empty.${segment}` as const)
    : 'bookings.empty';

  return (
    <EmptyState
      icon={CalendarSearch}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      action={{
        label: t('seminar.findSeminar'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
      }}
    />
  );
}
