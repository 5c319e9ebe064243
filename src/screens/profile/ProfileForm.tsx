import { useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ApiForm } from '../../components/forms/ApiForm';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FormTextArea } from '../../components/forms/FormTextArea';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { PullToRefresh } from '../../components/layout/PullToRefresh';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Section } from '../../components/layout/Section';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { UnverifiedEmailBanner } from '../../components/states/UnverifiedEmailBanner';
import { Text } from '../../components/text/Text';
import { useProfile } from '../../hooks/useAccountQueries';
import { useCloseWithToast } from '../../hooks/useCloseWithToast';
import { useUpdateProfileMutation } from '../../services/api/account-api';
import fieldRules from '../../services/api/generated/field-rules.json';
import type { Profile } from '../../services/api/types';
import { ContactFields } from '../auth/fields/ContactFields';
import { WorkplaceFields } from '../auth/fields/WorkplaceFields';
import { AccountActions } from './AccountActions';
import { HotelFields } from './HotelFields';
import { UnlockSwitch } from './UnlockSwitch';

function toFormValues(profile: Profile) {
  return {
    firstName: profile.firstName,
    lastName: profile.lastName,
    phone: profile.phone ?? '',
    employer: profile.employer,
    companyPostcode: profile.companyPostcode,
    role: profile.role,
    profileBio: profile.profileBio ?? '',
    hotelRoom: profile.hotelRoom,
    hotelSmoking: profile.hotelSmoking,
    hotelNotes: profile.hotelNotes ?? '',
  };
}

export function ProfileForm({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { fulfilledTimeStamp, refetch } = useProfile();
  const [updateProfile] = useUpdateProfileMutation();

  return (
    <ApiForm
      schemaName="ProfileUpdate"
      initialValues={toFormValues(profile)}
      // Sending only the changes preserves edits made on another phone.
      onSubmit={(_values, changedValues) =>
        updateProfile(changedValues).unwrap()
      }
    >
      <DiscardGuard />
      <ScreenScrollView refreshControl={<PullToRefresh onRefresh={refetch} />}>
        <OfflineBanner updatedAt={fulfilledTimeStamp} />
        <View>
          <Text variant="title">{`${profile.firstName} ${profile.lastName}`}</Text>
          <Text color="textSecondary">{profile.email}</Text>
        </View>
        <UnverifiedEmailBanner />
        <UnlockSwitch isUnlocked={profile.profileUnlocked} />
        <Section title={t('profile.personalData')}>
          <ContactFields />
        </Section>
        <Section title={t('profile.workplace')}>
          <WorkplaceFields />
          <FormTextArea
            name="profileBio"
            label={t('profile.bio')}
            placeholder={t('profile.bioPlaceholder')}
            characterLimit={fieldRules.ProfileUpdate.profileBio.maxLength}
          />
        </Section>
        <Section title={t('profile.hotel.title')}>
          <HotelFields />
        </Section>
        <Section title={t('profile.account')}>
          <AccountActions />
        </Section>
      </ScreenScrollView>
      <SaveBar />
    </ApiForm>
  );
}

function SaveBar() {
  const { t } = useTranslation();
  const { pristine } = useFormState({ subscription: { pristine: true } });
  const closeScreen = useCloseWithToast(t('profile.saved'));

  return (
    <SubmitBar
      label={t('common.save')}
      isDisabled={pristine}
      onSucceeded={closeScreen}
      reportsFieldErrors
    />
  );
}
