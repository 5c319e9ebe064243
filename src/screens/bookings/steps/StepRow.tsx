import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '../../../components/buttons/Touchable';
import { Icon } from '../../../components/text/Icon';
import { Text } from '../../../components/text/Text';
import { radii, sizes, spacing } from '../../../themes/metrics';
import { createThemedStyles } from '../../../themes/theme';

const MARKER_DIAMETER = 24;
const MARKER_MARGIN = (sizes.touchTarget - MARKER_DIAMETER) / 2;

interface StepRowProps {
  title: string;
  description: string;
  isDone: boolean;
  isLast: boolean;
  /** Makes the marker a checkbox and the text a link to the step's document. */
  actions?: { onToggle: () => void; onOpen: () => void };
}

export function StepRow({
  title,
  description,
  isDone,
  isLast,
  actions,
}: StepRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  const marker = (
    <View
      style={[
        styles.marker,
        actions && styles.checkboxMarker,
        isDone && styles.doneMarker,
      ]}
    >
      {isDone && <Icon glyph={Check} color="onPrimary" size={15} />}
    </View>
  );
  const texts = (
    <>
      <Text variant="bodyStrong">{title}</Text>
      <Text
        variant={actions ? 'captionStrong' : 'caption'}
        color={actions ? 'success' : 'textSecondary'}
      >
        {description}
      </Text>
    </>
  );

  return (
    <View style={styles.row}>
      {!isLast && <View style={styles.connector} />}
      {actions ? (
        <>
          <Touchable
            role="checkbox"
            aria-checked={isDone}
            aria-label={title}
            onPress={actions.onToggle}
            style={styles.markerArea}
          >
            {marker}
          </Touchable>
          <Touchable onPress={actions.onOpen} style={styles.texts}>
            {texts}
          </Touchable>
        </>
      ) : (
        <>
          <View
            accessible
            role="img"
            aria-label={t(`bookings.steps.${isDone ? 'done' : 'open'}`)}
            style={styles.markerArea}
          >
            {marker}
          </View>
          <View accessible style={styles.texts}>
            {texts}
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 2 },
  connector: {
    position: 'absolute',
    top: MARKER_MARGIN + MARKER_DIAMETER,
    bottom: -MARKER_MARGIN,
    start: sizes.touchTarget / 2 - 1,
    width: 2,
    backgroundColor: colors.border,
  },
  markerArea: { padding: MARKER_MARGIN, borderRadius: radii.pill },
  marker: {
    width: MARKER_DIAMETER,
    height: MARKER_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.border,
  },
  checkboxMarker: { borderColor: colors.controlBorder },
  doneMarker: { borderColor: colors.primary, backgroundColor: colors.primary },
  texts: { flex: 1, paddingTop: MARKER_MARGIN, paddingBottom: spacing.sm },
}));
