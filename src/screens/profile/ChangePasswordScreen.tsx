import KeyRound from 'lucide-react-native/icons/key-round';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { ApiForm } from '../../components/forms/ApiForm';
import { FormIntro } from '../../components/forms/FormIntro';
import { focusOnReturn } from '../../components/forms/return-key';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { useCloseWithToast } from '../../hooks/useCloseWithToast';
import { useAppDispatch } from '../../redux/hooks';
import { changePassword } from '../../services/auth/session-thunks';
import { PasswordField } from '../auth/fields/PasswordField';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closeScreen = useCloseWithToast(t('profile.password.changed'));
  const newPasswordInput = useRef<TextInput>(null);

  return (
    <Screen>
      <StackHeader title={t('profile.password.title')} />
      <ApiForm
        schemaName="PasswordChange"
        initialValues={{ currentPassword: '', newPassword: '' }}
        onSubmit={values => dispatch(changePassword(values))}
      >
        <ScreenScrollView>
          <FormIntro
            icon={KeyRound}
            title={t('profile.password.heading')}
            message={t('profile.password.message')}
          />
          <PasswordField
            name="currentPassword"
            label={t('profile.password.current')}
            {...focusOnReturn(newPasswordInput)}
          />
          <PasswordField
            ref={newPasswordInput}
            name="newPassword"
            label={t('profile.password.new')}
            isNew
          />
        </ScreenScrollView>
        <SubmitBar
          label={t('profile.password.save')}
          onSucceeded={closeScreen}
        />
      </ApiForm>
    </Screen>
  );
}
