import { FlashList } from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/buttons/IconButton';
import { Divider } from '../../components/layout/Divider';
import { PullToRefresh } from '../../components/layout/PullToRefresh';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { QueryPlaceholder } from '../../components/states/QueryPlaceholder';
import { RowsSkeleton } from '../../components/states/RowsSkeleton';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  noticesRead,
  selectReadUntil,
} from '../../redux/slices/notifications-slice';
import { NoticeRow } from './NoticeRow';
import { SignInPrompt } from './SignInPrompt';
import { isUnread, useNotices } from './useNotices';

export function NotificationsScreen({
  navigation,
}: StackScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { bottom } = useSafeAreaInsets();
  const isSignedIn = useIsSignedIn();
  const { notices, ...query } = useNotices();
  // Rows stay marked as new for as long as the screen is open.
  const [readUntilAtOpening] = useState(useAppSelector(selectReadUntil));
  const newestCreatedAt = notices?.[0]?.createdAt;

  useEffect(() => {
    if (newestCreatedAt) {
      dispatch(noticesRead(Date.parse(newestCreatedAt)));
    }
  }, [dispatch, newestCreatedAt]);

  function openSettings() {
    navigation.navigate('NotificationSettings');
  }

  function renderPlaceholder() {
    if (!isSignedIn) {
      return <SignInPrompt />;
    }
    if (notices) {
      return (
        <EmptyState
          icon={Bell}
          title={t('notifications.empty.title')}
          message={t('notifications.empty.message')}
          action={{
            label: t('notifications.empty.action'),
            onPress: openSettings,
          }}
        />
      );
    }
    return <QueryPlaceholder query={query} skeleton={<RowsSkeleton />} />;
  }

  return (
    <Screen>
      <StackHeader
        title={t('notifications.title')}
        actions={
          isSignedIn && (
            <IconButton
              icon={Settings}
              accessibilityLabel={t('notifications.settings.title')}
              onPress={openSettings}
            />
          )
        }
      />
      <OfflineBanner updatedAt={query.fulfilledTimeStamp} isInset />
      {notices?.length ? (
        <FlashList
          data={notices}
          keyExtractor={notice => notice.id}
          renderItem={({ item }) => (
            <NoticeRow
              notice={item}
              isUnread={isUnread(item, readUntilAtOpening)}
            />
          )}
          ItemSeparatorComponent={Divider}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={<PullToRefresh onRefresh={query.refetch} />}
          contentContainerStyle={{ paddingBottom: bottom }}
        />
      ) : (
        <ScreenScrollView>{renderPlaceholder()}</ScreenScrollView>
      )}
    </Screen>
  );
}
