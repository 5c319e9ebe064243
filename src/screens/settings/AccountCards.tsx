import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { Touchable } from '../../components/buttons/Touchable';
import { Card } from '../../components/cards/Card';
import { Icon } from '../../components/text/Icon';
import { RowTexts } from '../../components/text/RowTexts';
import { useProfile } from '../../hooks/useAccountQueries';
import { radii, sizes, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme';

export function ProfileCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { profile } = useProfile();

  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('Profile')}
        style={[styles.row, styles.padded]}
      >
        <AccountHeading
          title={t('profile.title')}
          description={
            profile
              ? `${t(`common.roles.${profile.role}`)} · ${profile.employer}`
              : t('settings.profileDescription')
          }
        />
        <Icon glyph={ChevronRight} color="textSecondary" size={18} />
      </Touchable>
    </Card>
  );
}

export function SignInCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Card isPadded>
      <View style={styles.row}>
        <AccountHeading
          title={t('settings.account')}
          description={t('auth.welcome.message')}
        />
      </View>
      <View style={styles.actions}>
        <Button
          isCompact
          label={t('auth.signIn')}
          onPress={() => navigation.navigate('SignIn')}
          style={styles.action}
        />
        <Button
          isCompact
          variant="outline"
          label={t('auth.createAccount')}
          onPress={() => navigation.navigate('Register')}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

function AccountHeading({
  title,
  description,
}: {
  title: string;
  description: string;
}) {
  const styles = useStyles();

  return (
    <>
      <View style={styles.avatar}>
        <Icon glyph={User} color="onPrimary" size={24} />
      </View>
      <RowTexts variant="cardTitle" label={title} description={description} />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  padded: { padding: spacing.lg },
  avatar: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
