import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/cards/RowGroup';
import { Section } from '../../../components/layout/Section';
import { SectionNotice } from '../../../components/states/SectionNotice';
import { Skeleton, SkeletonBlock } from '../../../components/states/Skeleton';
import { isOfflineError } from '../../../services/api/api-error';
import { useGetParticipantsQuery } from '../../../services/api/attendance-api';
import { getErrorText } from '../../../services/api/error-text';
import { radii } from '../../../themes/metrics';
import { PersonRow } from './PersonRow';

export function ParticipantsSection({ seminarId }: { seminarId: string }) {
  const { t } = useTranslation();
  const query = useGetParticipantsQuery(seminarId);

  function renderContent() {
    const { currentData: participants, error } = query;
    if (error) {
      return isOfflineError(error) ? (
        <SectionNotice
          icon={Users}
          message={t('seminar.participants.offline')}
        />
      ) : (
        <SectionNotice
          icon={Users}
          message={getErrorText(error, t)}
          failedQuery={query}
        />
      );
    }
    if (!participants) {
      return (
        <Skeleton>
          <SkeletonBlock height={70} radius={radii.card} />
        </Skeleton>
      );
    }
    if (participants.length === 0) {
      return (
        <SectionNotice icon={Users} message={t('seminar.participants.empty')} />
      );
    }
    return (
      <RowGroup>
        {participants.map(({ firstName, lastName, role, employer }, index) => (
          <PersonRow
            key={index}
            name={`${firstName} ${lastName}`}
            description={`${t(`common.roles.${role}`)} · ${employer}`}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Section title={t('seminar.participants.title')}>{renderContent()}</Section>
  );
}
