import MailWarning from 'lucide-react-native/icons/mail-warning';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useProfile } from '../../hooks/useAccountQueries';
import { useResendVerificationMutation } from '../../services/api/auth-api';
import { getErrorText } from '../../services/api/error-text';
import { Banner } from './Banner';
import { useToast } from './Toast';

/** Renders nothing unless the signed-in account has yet to confirm its email address. */
export function UnverifiedEmailBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { profile } = useProfile();
  const [resendVerification, { isLoading }] = useResendVerificationMutation();

  async function resendMail() {
    const { error } = await resendVerification();
    showToast({
      message: error ? getErrorText(error, t) : t('auth.unverified.sent'),
    });
  }

  return profile && !profile.emailVerified ? (
    <Banner
      tone="info"
      icon={MailWarning}
      message={t('auth.unverified.message', { email: profile.email })}
      action={{
        label: t('auth.unverified.resend'),
        onPress: resendMail,
        isLoading,
      }}
      style={style}
    />
  ) : null;
}
