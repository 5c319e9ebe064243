import { useIsFocused } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryPlaceholder } from '../../components/states/QueryPlaceholder';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import type { StackScreenProps } from '../../navigation/routes';
import { useGetMediaQuery } from '../../services/api/attendance-api';
import { ThemeProvider } from '../../themes/theme';
import { PhotoPager } from './PhotoPager';

export function PhotoViewerScreen({ route }: StackScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { seminarId, mediaId } = route.params;
  // The refetch on mount renews signed URLs that expired while the page was open.
  const { currentData, ...query } = useGetMediaQuery(seminarId);
  const photos = currentData?.filter(({ kind }) => kind === 'photo');

  if (photos?.length) {
    return (
      <ThemeProvider appearance="dark">
        {isFocused && <StatusBar barStyle="light-content" />}
        <Screen>
          <PhotoPager
            photos={photos}
            initialId={mediaId}
            onRenewUrls={query.refetch}
          />
        </Screen>
      </ThemeProvider>
    );
  }

  function renderPlaceholder() {
    if (photos) {
      return (
        <EmptyState
          icon={Images}
          title={t('media.photos.title')}
          message={t('media.empty')}
        />
      );
    }
    return (
      <QueryPlaceholder
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={280} />
          </Skeleton>
        }
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={t('media.photos.title')} />
      <ScreenScrollView>{renderPlaceholder()}</ScreenScrollView>
    </Screen>
  );
}
