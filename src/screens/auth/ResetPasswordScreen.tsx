import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiForm } from '../../components/forms/ApiForm';
import { FormIntro } from '../../components/forms/FormIntro';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { StackScreenProps } from '../../navigation/routes';
import { useRequestPasswordResetMutation } from '../../services/api/auth-api';
import { EmailField } from './fields/EmailField';

export function ResetPasswordScreen({
  navigation,
  route,
}: StackScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const [requestReset, { isSuccess: isSent, reset: showForm }] =
    useRequestPasswordResetMutation();
  const [email, setEmail] = useState(route.params?.email ?? '');
  useAnnouncement(isSent ? t('auth.reset.sentTitle') : undefined);

  async function sendLink(values: { email: string }) {
    await requestReset(values).unwrap();
    setEmail(values.email.trim());
  }

  return (
    <Screen>
      <StackHeader title={t('auth.reset.title')} />
      {isSent ? (
        <ScreenScrollView>
          <EmptyState
            icon={MailCheck}
            title={t('auth.reset.sentTitle')}
            message={t('auth.reset.sentMessage', { email })}
            action={{
              label: t('auth.reset.backToSignIn'),
              onPress: () => navigation.popTo('SignIn', { email }),
            }}
            secondaryAction={{
              label: t('auth.reset.sendAgain'),
              onPress: showForm,
            }}
          />
        </ScreenScrollView>
      ) : (
        <ApiForm
          schemaName="PasswordResetRequest"
          initialValues={{ email }}
          onSubmit={sendLink}
        >
          <ScreenScrollView>
            <FormIntro
              icon={KeyRound}
              title={t('auth.forgotPassword')}
              message={t('auth.reset.message')}
            />
            <EmailField />
          </ScreenScrollView>
          <SubmitBar label={t('auth.reset.send')} />
        </ApiForm>
      )}
    </Screen>
  );
}
