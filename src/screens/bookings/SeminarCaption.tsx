import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/text/Text';
import { useLanguage } from '../../hooks/useLanguage';
import type { SeminarSummary } from '../../services/api/types';
import { formatLocationAndDates } from '../../services/catalogue/seminar-texts';

/** Names the seminar that a menu acts on. */
export function SeminarCaption({ seminar }: { seminar: SeminarSummary }) {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <View accessible>
      <Text variant="bodyStrong">{seminar.title}</Text>
      <Text variant="caption" color="textSecondary">
        {formatLocationAndDates(seminar, language, t)}
      </Text>
    </View>
  );
}
