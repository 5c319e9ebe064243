import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import type { SeminarSummary } from '../../services/api/types';
import {
  availabilityTones,
  getAvailability,
} from '../../services/catalogue/availability';
import {
  formatDates,
  formatLocation,
} from '../../services/catalogue/seminar-texts';
import { spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme';
import { type Tone, toneAccents } from '../../themes/tones';
import { toBerlinTime } from '../../utils/berlin-time';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../text/Icon';
import { useHasLargeText } from '../text/large-text';
import { Text } from '../text/Text';
import { AvailabilityChip } from './AvailabilityChip';
import { Card } from './Card';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

interface SeminarCardProps {
  seminar: SeminarSummary;
  onPress: () => void;
  /** The colour of the edge. Defaults to the seminar's availability. */
  tone?: Tone;
  /** Replaces the format and availability chips. */
  chips?: ReactNode;
  /** An `IconButton` in the top corner. */
  accessory?: ReactNode;
  /** A row of actions below the card's content. */
  footer?: ReactNode;
  isGreyedOut?: boolean;
}

export function SeminarCard({
  seminar,
  onPress,
  tone = availabilityTones[getAvailability(seminar)],
  chips,
  accessory,
  footer,
  isGreyedOut = false,
}: SeminarCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const start = toBerlinTime(seminar.startAt, language);
  const titleColor = isGreyedOut ? 'textSecondary' : 'text';

  return (
    <Card style={isGreyedOut && styles.greyedOut}>
      <Touchable onPress={onPress} style={styles.content}>
        <View
          style={[
            styles.edge,
            { backgroundColor: toneAccents[isGreyedOut ? 'neutral' : tone] },
          ]}
        />
        {!hasLargeText && (
          <View aria-hidden style={styles.date}>
            <Text variant="title" color={titleColor}>
              {start.format('D')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {start.format('MMM')}
            </Text>
          </View>
        )}
        <View style={styles.details}>
          <Text
            variant="cardTitle"
            color={titleColor}

            style={Boolean(accessory) && styles.titleBesideAccessory}
          >
            {seminar.title}
          </Text>
          <View style={styles.location}>
            {!hasLargeText && (
              <View style={styles.locationIcon}>
                <Icon
                  glyph={seminar.format === 'online' ? Video : MapPin}
                  color="textSecondary"
                  size={14}
                />
              </View>
            )}
            {/* Two texts, so that the dates move to the next line as a whole. */}
            <View style={styles.locationTexts}>
              <Text
                variant="caption"
                color="textSecondary"
              >{`${formatLocation(seminar, t)} ·\u00a0`}</Text>
              <Text variant="caption" color="textSecondary">
                {formatDates(seminar, language, t)}
              </Text>
            </View>
          </View>
          <ChipRow>
            {chips ?? (
              <>
                <Chip label={t(`common.formats.${seminar.format}`)} />
                <AvailabilityChip seminar={seminar} />
              </>
            )}
          </ChipRow>
        </View>
      </Touchable>
      {/* Siblings of the touchable: screen readers cannot reach a nested button. */}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  greyedOut: { backgroundColor: colors.bar },
  content: { flexDirection: 'row' },
  edge: { width: 5 },
  date: {
    minWidth: 58,
    alignItems: 'center',
    marginVertical: 14,
    borderEndWidth: 1,
    borderEndColor: colors.border,
  },
  details: {
    flex: 1,
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 14,
  },
  titleBesideAccessory: { paddingEnd: spacing.xl },
  location: { flexDirection: 'row', gap: spacing.xs },
  locationIcon: { paddingTop: 2 },
  locationTexts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  accessory: { position: 'absolute', top: 2, end: 0 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
