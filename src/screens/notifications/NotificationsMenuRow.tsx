import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components/cards/MenuRow';
import { useAppSelector } from '../../redux/hooks';
import { selectReadUntil } from '../../redux/slices/notifications-slice';
import { isUnread, useNotices } from './useNotices';

export function NotificationsMenuRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notices = [] } = useNotices();
  const readUntil = useAppSelector(selectReadUntil);
  const unreadCount = notices.filter(notice =>
    isUnread(notice, readUntil),
  ).length;

  return (
    <MenuRow
      icon={Bell}
      label={t('notifications.title')}
      value={
        unreadCount > 0
          ? t('notifications.unreadCount', { count: unreadCount })
          : undefined
      }
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
