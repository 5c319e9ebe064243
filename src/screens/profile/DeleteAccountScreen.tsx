import Archive from 'lucide-react-native/icons/archive';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Eraser from 'lucide-react-native/icons/eraser';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/cards/Card';
import { FactRow } from '../../components/cards/FactRow';
import { ApiForm } from '../../components/forms/ApiForm';
import { FormIntro } from '../../components/forms/FormIntro';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { useToast } from '../../components/states/Toast';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../redux/hooks';
import { useDeleteAccountMutation } from '../../services/api/account-api';
import { signOut } from '../../services/auth/session-thunks';
import { PasswordField } from '../auth/fields/PasswordField';

const consequences = [
  { key: 'data', icon: Eraser },
  { key: 'reservations', icon: CalendarX },
  { key: 'pastBookings', icon: Archive },
] as const;

export function DeleteAccountScreen({
  navigation,
}: StackScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [requestDeletion] = useDeleteAccountMutation();

  async function deleteAccount(values: { password: string }) {
    await requestDeletion(values).unwrap();
    await dispatch(signOut());
  }

  function returnToTabs() {
    showToast({ message: t('profile.deletion.done') });
    navigation.popToTop();
  }

  return (
    <Screen>
      <StackHeader title={t('profile.deletion.title')} />
      <ApiForm
        schemaName="AccountDeletion"
        initialValues={{ password: '' }}
        onSubmit={deleteAccount}
      >
        <ScreenScrollView>
          <FormIntro
            icon={TriangleAlert}
            tone="danger"
            title={t('profile.deletion.heading')}
            message={t('profile.deletion.message')}
          />
          <Card isPadded>
            {consequences.map(({ key, icon }) => (
              <FactRow
                key={key}
                icon={icon}
                tone="neutral"
                label={t(`profile.deletion.${key}.label`)}
                description={t(`profile.deletion.${key}.description`)}
              />
            ))}
          </Card>
          <PasswordField
            name="password"
            label={t('profile.deletion.password')}
            // Only the labelled button deletes.
            returnKeyType="done"
            onSubmitEditing={undefined}
          />
        </ScreenScrollView>
        <SubmitBar
          variant="danger"
          label={t('profile.deletion.confirm')}
          onSucceeded={returnToTabs}
        />
      </ApiForm>
    </Screen>
  );
}
