import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Images from 'lucide-react-native/icons/images';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/buttons/Touchable';
import { Chip } from '../../components/cards/Chip';
import { IconBadge } from '../../components/cards/IconBadge';
import type { IconGlyph } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useLanguage } from '../../hooks/useLanguage';
import type { Notice } from '../../services/api/notifications-api';
import { formatNotice } from '../../services/notifications/notice-texts';
import { screenMargin, spacing } from '../../themes/metrics';
import type { Tone } from '../../themes/tones';
import { formatTimeOrDate } from '../../utils/date-format';

const badges: Record<Notice['kind'], { icon: IconGlyph; tone: Tone }> = {
  bookingConfirmed: { icon: CircleCheck, tone: 'success' },
  bookingPromoted: { icon: TicketCheck, tone: 'waitlist' },
  bookingCancelled: { icon: CircleX, tone: 'danger' },
  seminarMoved: { icon: CalendarClock, tone: 'warning' },
  startsTomorrow: { icon: AlarmClock, tone: 'info' },
  startsSoon: { icon: AlarmClock, tone: 'info' },
  weather: { icon: CloudSun, tone: 'info' },
  media: { icon: Images, tone: 'success' },
};

interface NoticeRowProps {
  notice: Notice;
  isUnread: boolean;
}

export function NoticeRow({ notice, isUnread }: NoticeRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { title, body } = formatNotice(notice, language, t);

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('SeminarDetail', { seminarId: notice.seminar.id })
      }
      style={styles.row}
    >
      <IconBadge {...badges[notice.kind]} />
      <View style={styles.texts}>
        <Text variant={isUnread ? 'cardTitle' : 'bodyStrong'}>{title}</Text>
        <Text variant="caption" color="textSecondary">
          {body}
        </Text>
      </View>
      <View style={styles.age}>
        <Text variant="caption" color="textSecondary">
          {formatTimeOrDate(notice.createdAt, language)}
        </Text>
        {isUnread && <Chip tone="success" label={t('notifications.unread')} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: screenMargin,
    paddingVertical: 14,
  },
  texts: { flex: 1, gap: 2 },
  age: { alignItems: 'flex-end', gap: spacing.xs, paddingTop: 2 },
});
