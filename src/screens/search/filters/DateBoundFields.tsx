import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '../../../components/buttons/Touchable';
import { Icon } from '../../../components/text/Icon';
import { Text } from '../../../components/text/Text';
import { useLanguage } from '../../../hooks/useLanguage';
import { useServices } from '../../../platform/ServicesProvider';
import {
  type DateBounds,
  type DateRange,
  resolveDateRange,
  setDateBound,
} from '../../../services/search/date-range';
import { radii, spacing } from '../../../themes/metrics';
import { createThemedStyles } from '../../../themes/theme';
import { toBerlinDate } from '../../../utils/berlin-time';
import { formatDate } from '../../../utils/date-format';

const boundNames = ['from', 'to'] as const;

interface DateBoundFieldsProps {
  range: DateRange | null;
  onChange: (range: DateRange | null) => void;
}

function getLaterDate(date: string | null, minimumDate: string): string {
  return date && date > minimumDate ? date : minimumDate;
}

/** Shows both ends of `range`, a preset's too, and opens a date picker for either. */
export function DateBoundFields({ range, onChange }: DateBoundFieldsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { DatePicker } = useServices();
  const [editedBound, setEditedBound] = useState<keyof DateBounds | null>(null);
  const bounds = resolveDateRange(range);
  const today = toBerlinDate(Date.now());
  const minimumDate =
    editedBound === 'to' ? getLaterDate(bounds.from, today) : today;

  return (
    <>
      <View style={styles.fields}>
        {boundNames.map(bound => {
          const date = bounds[bound];
          const name = t(`search.dates.${bound}`);
          const value = date
            ? formatDate(date, language)
            : t('search.dates.open');
          const isEdited = bound === editedBound;
          return (
            <Touchable
              key={bound}
              aria-label={t('search.filterLabel', { name, value })}
              aria-expanded={isEdited}
              onPress={() => setEditedBound(isEdited ? null : bound)}
              style={[styles.field, isEdited && styles.editedField]}
            >
              <Icon glyph={CalendarDays} color="textSecondary" />
              <View style={styles.texts}>
                <Text variant="caption" color="textSecondary">
                  {name}
                </Text>
                <Text variant="bodyStrong">{value}</Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      {editedBound && (
        <DatePicker
          key={editedBound}
          accessibilityLabel={t(`search.dates.${editedBound}`)}
          value={getLaterDate(bounds[editedBound], minimumDate)}
          minimumDate={minimumDate}
          onChange={date => {
            setEditedBound(null);
            onChange(setDateBound(range, editedBound, date));
          }}
          onDismiss={() => setEditedBound(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  fields: { flexDirection: 'row', gap: spacing.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceMuted,
  },
  editedField: { borderColor: colors.success },
  texts: { flex: 1 },
}));
