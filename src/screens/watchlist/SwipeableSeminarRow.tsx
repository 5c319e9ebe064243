import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import type { SeminarSummary } from '../../services/api/types';
import { radii, screenMargin, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme';
import { useWatchlistActions } from './useWatchlistActions';
import { WatchableSeminarCard } from './WatchableSeminarCard';

const REMOVAL_THRESHOLD = 110;

function RemovalBackground() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.background}>
      <View style={styles.label}>
        <Icon glyph={BookmarkX} color="danger" size={24} />
        <Text variant="captionStrong" color="danger">
          {t('watchlist.remove')}
        </Text>
      </View>
    </View>
  );
}

function renderRemovalBackground() {
  return <RemovalBackground />;
}

/** A swipe to the left removes the seminar. The card's bookmark does the same without a gesture. */
export const SwipeableSeminarRow = memo(function SwipeableSeminarRowContent({
  seminar,
}: {
  seminar: SeminarSummary;
}) {
  const styles = useStyles();
  const { removeSeminar } = useWatchlistActions(seminar);
  // The card moves with the pointer, so releasing it can count as a press.
  const [isSwiping, setIsSwiping] = useState(false);

  return (
    <Swipeable
      rightThreshold={REMOVAL_THRESHOLD}
      overshootRight={false}
      renderRightActions={renderRemovalBackground}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={removeSeminar}
      containerStyle={styles.row}
      childrenContainerStyle={styles.card}
    >
      <WatchableSeminarCard seminar={seminar} ignoresPress={isSwiping} />
    </Swipeable>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: { marginBottom: spacing.md },
  card: { paddingHorizontal: screenMargin },
  background: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginHorizontal: screenMargin,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.dangerBackground,
  },
  label: { alignItems: 'center', gap: spacing.xs },
}));
