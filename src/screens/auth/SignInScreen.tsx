import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import LogIn from 'lucide-react-native/icons/log-in';
import { useRef } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { ApiForm } from '../../components/forms/ApiForm';
import { FormIntro } from '../../components/forms/FormIntro';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { Text } from '../../components/text/Text';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../redux/hooks';
import type { Credentials } from '../../services/api/types';
import { signIn } from '../../services/auth/session-thunks';
import { EmailField } from './fields/EmailField';
import { PasswordField } from './fields/PasswordField';
import { useFinishSignIn } from './useFinishSignIn';

export function SignInScreen({
  navigation,
  route,
}: StackScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const finishSignIn = useFinishSignIn('auth.signedIn');
  const passwordInput = useRef<TextInput>(null);
  const { email = '', hasSessionExpired } = route.params ?? {};

  return (
    <Screen>
      <StackHeader title={t('auth.signIn')} />
      <ApiForm
        schemaName="Credentials"
        initialValues={{ email, password: '' }}
        onSubmit={credentials => dispatch(signIn(credentials))}
      >
        <ScreenScrollView>
          {hasSessionExpired ? (
            <FormIntro
              icon={Info}
              tone="info"
              title={t('auth.expired.title')}
              message={t('auth.expired.message')}
            />
          ) : (
            <FormIntro
              icon={LogIn}
              title={t('auth.welcome.title')}
              message={t('auth.welcome.message')}
            />
          )}
          <EmailField nextInput={passwordInput} />
          <View>
            <PasswordField
              ref={passwordInput}
              name="password"
              label={t('auth.password')}
            />
            <ForgotPasswordButton />
          </View>
          <View style={styles.registration}>
            <Text color="textSecondary">{t('auth.noAccount')}</Text>
            <Button
              variant="link"
              isCompact
              label={t('auth.createAccount')}
              onPress={() => navigation.navigate('Register')}
            />
          </View>
        </ScreenScrollView>
        <SubmitBar label={t('auth.signIn')} onSucceeded={finishSignIn} />
      </ApiForm>
    </Screen>
  );
}

function ForgotPasswordButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm<Credentials>();

  return (
    <Button
      variant="link"
      isCompact
      label={t('auth.forgotPassword')}
      onPress={() =>
        navigation.navigate('ResetPassword', {
          email: form.getState().values.email,
        })
      }
      style={styles.forgotPassword}
    />
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end' },
  registration: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
