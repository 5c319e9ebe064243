import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components/buttons/Touchable';
import { AvailabilityChip } from '../../../components/cards/AvailabilityChip';
import { MenuRow } from '../../../components/cards/MenuRow';
import { RowGroup } from '../../../components/cards/RowGroup';
import { Section } from '../../../components/layout/Section';
import { Icon } from '../../../components/text/Icon';
import { Text } from '../../../components/text/Text';
import { useLanguage } from '../../../hooks/useLanguage';
import { useLiveSeminar } from '../../../hooks/useLiveSeminar';
import type { StackScreenProps } from '../../../navigation/routes';
import type { SeminarSummary } from '../../../services/api/types';
import { formatLocation } from '../../../services/catalogue/seminar-texts';
import { spacing } from '../../../themes/metrics';
import { formatLongDateRange } from '../../../utils/date-format';

const COLLAPSED_ROW_COUNT = 3;

interface OtherDatesSectionProps {
  title: string;
  seminars: SeminarSummary[];
}

export function OtherDatesSection({ title, seminars }: OtherDatesSectionProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // A row that hides a single other row would save no space.
  const isCollapsed = !isExpanded && seminars.length > COLLAPSED_ROW_COUNT + 1;

  if (seminars.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {seminars
          .slice(0, isCollapsed ? COLLAPSED_ROW_COUNT : undefined)
          .map(seminar => (
            <DateRow key={seminar.id} listedSeminar={seminar} />
          ))}
        {isCollapsed && (
          <MenuRow
            variant="action"
            icon={ChevronDown}
            label={t('seminar.showAllDates', { count: seminars.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function DateRow({ listedSeminar }: { listedSeminar: SeminarSummary }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation =
    useNavigation<StackScreenProps<'SeminarDetail'>['navigation']>();
  const seminar = useLiveSeminar(listedSeminar);

  return (
    <Touchable
      onPress={() =>
        navigation.push('SeminarDetail', { seminarId: seminar.id })
      }
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="bodyStrong">
          {formatLongDateRange(seminar, language)}
        </Text>
        <View style={styles.details}>
          <Text variant="caption" color="textSecondary">
            {formatLocation(seminar, t)}
          </Text>
          <AvailabilityChip seminar={seminar} />
        </View>
      </View>
      <Icon glyph={ChevronRight} color="textSecondary" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
