import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { QueryPlaceholder } from '../../components/states/QueryPlaceholder';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { useProfile } from '../../hooks/useAccountQueries';
import { radii, sizes } from '../../themes/metrics';
import { ProfileForm } from './ProfileForm';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { profile, ...query } = useProfile();

  return (
    <Screen>
      <StackHeader title={t('profile.title')} />
      {profile ? (
        <ProfileForm profile={profile} />
      ) : (
        <ScreenScrollView>
          <QueryPlaceholder query={query} skeleton={<ProfileSkeleton />} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

function ProfileSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="60%" height={28} />
      <SkeletonBlock width="45%" />
      <SkeletonBlock height={140} radius={radii.card} />
      <SkeletonBlock width="35%" height={20} />
      <SkeletonBlock height={sizes.control} radius={radii.card} />
      <SkeletonBlock height={sizes.control} radius={radii.card} />
      <SkeletonBlock height={sizes.control} radius={radii.card} />
    </Skeleton>
  );
}
