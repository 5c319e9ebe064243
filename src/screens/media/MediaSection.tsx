import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/cards/RowGroup';
import { Section } from '../../components/layout/Section';
import { SectionNotice } from '../../components/states/SectionNotice';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { useGetMediaQuery } from '../../services/api/attendance-api';
import { getErrorText } from '../../services/api/error-text';
import type { SeminarSummary } from '../../services/api/types';
import { radii } from '../../themes/metrics';
import { FlipchartRow } from './FlipchartRow';
import { PhotoGrid } from './PhotoGrid';

export function MediaSection({ seminar }: { seminar: SeminarSummary }) {
  const { t } = useTranslation();
  const query = useGetMediaQuery(seminar.id);

  function renderContent() {
    const { currentData: mediaList, error } = query;
    if (!mediaList) {
      return error ? (
        <SectionNotice
          icon={Images}
          message={getErrorText(error, t)}
          failedQuery={query}
        />
      ) : (
        <Skeleton>
          <SkeletonBlock height={114} radius={radii.card} />
        </Skeleton>
      );
    }
    if (mediaList.length === 0) {
      return <SectionNotice icon={Images} message={t('media.empty')} />;
    }
    const photos = mediaList.filter(({ kind }) => kind === 'photo');
    const flipcharts = mediaList.filter(({ kind }) => kind === 'flipchart');
    return (
      <>
        {photos.length > 0 && (
          <PhotoGrid
            seminarId={seminar.id}
            photos={photos}
            fetchedAt={query.fulfilledTimeStamp}
          />
        )}
        {flipcharts.length > 0 && (
          <RowGroup>
            {flipcharts.map(({ id, title }, index) => (
              <FlipchartRow
                key={id}
                seminar={seminar}
                mediaId={id}
                title={title ?? t('media.flipchart', { number: index + 1 })}
              />
            ))}
          </RowGroup>
        )}
      </>
    );
  }

  return <Section title={t('media.title')}>{renderContent()}</Section>;
}
