import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Touchable } from '../../components/buttons/Touchable';
import { Text } from '../../components/text/Text';
import { radii, screenMargin, sizes, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme';

interface JumpIndexProps {
  letters: string[];
  currentLetter: string | undefined;
  onSelect: (letter: string) => void;
}

/** Runs across the screen, because a column of 26 letters cannot have 44 pt touch targets. */
export function JumpIndex({
  letters,
  currentLetter,
  onSelect,
}: JumpIndexProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const currentIndex = letters.findIndex(letter => letter === currentLetter);

  useEffect(() => {
    const letterCenter =
      screenMargin + (currentIndex + 0.5) * sizes.touchTarget;
    scrollViewRef.current?.scrollTo({
      x: width > 0 ? Math.max(letterCenter - width / 2, 0) : 0,
      animated: !isMotionReduced,
    });
  }, [currentIndex, width, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="toolbar"
      aria-label={t('glossary.index')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.index}
      contentContainerStyle={styles.letters}
    >
      {letters.map(letter => {
        const isCurrent = letter === currentLetter;
        return (
          <Touchable
            key={letter}
            aria-label={t('glossary.jumpTo', { letter })}
            accessibilityState={{ selected: isCurrent }}
            onPress={() => onSelect(letter)}
            style={[styles.letter, isCurrent && styles.currentLetter]}
          >
            <Text
              variant="button"
              color={isCurrent ? 'onPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={1.6}
            >
              {letter}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  index: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  letters: { paddingHorizontal: screenMargin, paddingBottom: spacing.sm },
  letter: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  currentLetter: { backgroundColor: colors.primary },
}));
