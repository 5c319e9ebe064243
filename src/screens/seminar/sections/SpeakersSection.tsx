import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/cards/RowGroup';
import { Section } from '../../../components/layout/Section';
import type { SeminarDetail } from '../../../services/api/types';
import { PersonRow } from './PersonRow';

export function SpeakersSection({ speakers }: Pick<SeminarDetail, 'speakers'>) {
  const { t } = useTranslation();

  if (speakers.length === 0) {
    return null;
  }
  return (
    <Section title={t('seminar.speakers')}>
      <RowGroup>
        {speakers.map(({ id, name, bio, photoUrl }) => (
          <PersonRow
            key={id}
            name={name}
            description={bio}
            photoUrl={photoUrl}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
