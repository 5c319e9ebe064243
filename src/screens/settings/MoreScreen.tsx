import BookOpen from 'lucide-react-native/icons/book-open';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MenuRow } from '../../components/cards/MenuRow';
import { RowGroup } from '../../components/cards/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { TabHeader } from '../../components/layout/TabHeader';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useToast } from '../../components/states/Toast';
import { UnverifiedEmailBanner } from '../../components/states/UnverifiedEmailBanner';
import { Text } from '../../components/text/Text';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import type { TabScreenProps } from '../../navigation/routes';
import { useServices } from '../../platform/ServicesProvider';
import { useAppDispatch } from '../../redux/hooks';
import { signOut } from '../../services/auth/session-thunks';
import { spacing } from '../../themes/metrics';
import { NotificationsMenuRow } from '../notifications/NotificationsMenuRow';
import { ProfileCard, SignInCard } from './AccountCards';
import { DisplaySettings } from './DisplaySettings';

export function MoreScreen({ navigation }: TabScreenProps<'More'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { appVersion } = useServices().configuration;
  const isSignedIn = useIsSignedIn();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  async function confirmSignOut() {
    setIsSignOutVisible(false);
    await dispatch(signOut());
    showToast({ message: t('settings.signOut.done') });
  }

  return (
    <Screen>
      <TabHeader title={t('common.tabs.More')} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <UnverifiedEmailBanner />
        {isSignedIn ? <ProfileCard /> : <SignInCard />}
        <RowGroup>
          <MenuRow
            icon={BookOpen}
            label={t('glossary.title')}
            onPress={() => navigation.navigate('Glossary')}
          />
          <NotificationsMenuRow />
          <MenuRow
            icon={MessageSquare}
            label={t('settings.feedback.title')}
            onPress={() => navigation.navigate('Feedback')}
          />
        </RowGroup>
        <DisplaySettings />
        <RowGroup>
          <MenuRow
            icon={Scale}
            label={t('settings.legal.title')}
            onPress={() => navigation.navigate('Legal')}
          />
        </RowGroup>
        {isSignedIn && (
          <RowGroup>
            <MenuRow
              variant="danger"
              icon={LogOut}
              label={t('settings.signOut.action')}
              onPress={() => setIsSignOutVisible(true)}
            />
          </RowGroup>
        )}
        <Text variant="caption" color="textSecondary" style={styles.version}>
          {t('settings.version', { appVersion })}
        </Text>
      </ScreenScrollView>
      <ConfirmationSheet
        isVisible={isSignOutVisible}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.action')}
        dismissLabel={t('settings.signOut.dismiss')}
        onConfirm={confirmSignOut}
        onDismiss={() => setIsSignOutVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: spacing.xl },
  version: { textAlign: 'center' },
});
