import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/cards/Card';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { useToast } from '../../components/states/Toast';
import { Text } from '../../components/text/Text';
import { useUpdateProfileMutation } from '../../services/api/account-api';
import { getErrorText } from '../../services/api/error-text';
import { spacing } from '../../themes/metrics';

/** Saves by itself, so that giving or withdrawing consent never depends on the rest of the form. */
export function UnlockSwitch({ isUnlocked }: { isUnlocked: boolean }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [updateProfile, { isLoading, originalArgs }] =
    useUpdateProfileMutation();

  async function saveConsent(profileUnlocked: boolean) {
    if (isLoading) {
      return;
    }
    const { error } = await updateProfile({ profileUnlocked });
    const confirmation = t(
      profileUnlocked ? 'profile.unlock.unlocked' : 'profile.unlock.locked',
    );
    showToast({ message: error ? getErrorText(error, t) : confirmation });
  }

  return (
    <Card>
      <SwitchRow
        icon={Users}
        label={t('profile.unlock.label')}
        value={isLoading ? Boolean(originalArgs?.profileUnlocked) : isUnlocked}
        onChange={saveConsent}
      />
      <Text variant="caption" color="textSecondary" style={styles.consent}>
        {t('profile.unlock.consent')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  consent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
