import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/cards/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { QueryPlaceholder } from '../../components/states/QueryPlaceholder';
import { RowsSkeleton } from '../../components/states/RowsSkeleton';
import { Text } from '../../components/text/Text';
import { useProfile } from '../../hooks/useAccountQueries';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import { NOTIFICATION_CHANNELS } from '../../platform/notifications';
import { ChannelSwitch } from './ChannelSwitch';
import { PermissionBanner } from './PermissionBanner';
import { SignInPrompt } from './SignInPrompt';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const { profile, ...query } = useProfile();

  function renderContent() {
    if (!isSignedIn) {
      return <SignInPrompt />;
    }
    if (!profile) {
      return <QueryPlaceholder query={query} skeleton={<RowsSkeleton />} />;
    }
    return (
      <>
        <PermissionBanner />
        <RowGroup>
          {NOTIFICATION_CHANNELS.map(channel => (
            <ChannelSwitch key={channel} channel={channel} profile={profile} />
          ))}
        </RowGroup>
        <Text variant="caption" color="textSecondary">
          {t('notifications.settings.mailNote')}
        </Text>
      </>
    );
  }

  return (
    <Screen>
      <StackHeader title={t('notifications.settings.title')} />
      <ScreenScrollView>
        <OfflineBanner updatedAt={query.fulfilledTimeStamp} />
        {renderContent()}
      </ScreenScrollView>
    </Screen>
  );
}
