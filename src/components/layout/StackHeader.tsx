import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { screenMargin, sizes, spacing } from '../../themes/metrics';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';

interface StackHeaderProps {
  title: string;
  /** Up to two `IconButton`s. */
  actions?: ReactNode;
}

/** The back button and centred title of a screen above the tabs. */
export function StackHeader({ title, actions }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t('common.back')}
          onPress={navigation.goBack}
        />
      </View>
      <Text
        role="heading"
        variant="section"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: screenMargin,
    paddingVertical: spacing.sm,
  },
  side: { flex: 1, minWidth: sizes.touchTarget, flexDirection: 'row' },
  actions: { justifyContent: 'flex-end', gap: spacing.sm },
  title: { flexShrink: 1, textAlign: 'center' },
});
