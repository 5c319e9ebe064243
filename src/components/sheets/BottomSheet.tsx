import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, screenMargin, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Called after the closing animation. iOS cannot present another modal before then. */
  onHidden?: () => void;
  /** Keeps the sheet from shrinking while its list is being filtered. */
  isFullHeight?: boolean;
  /** Stays in view above the scrolling content. */
  header?: ReactNode;
  /** Scrolls when it does not fit. Unmounted while the sheet is hidden. */
  children: ReactNode;
  /** Stays in view below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  scrollViewRef?: Ref<ScrollView>;
}

/** The only importer of react-native-modal, which needs replacing at React Native 0.87. */
export function BottomSheet({
  isVisible,
  title,
  onClose,
  onHidden,
  isFullHeight = false,
  header,
  children,
  footer,
  scrollViewRef,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const animationDuration = useReducedMotion() ? 1 : 220;

  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={styles.backdrop}
        />
      }
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      animationInTiming={animationDuration}
      animationOutTiming={animationDuration}
      backdropTransitionOutTiming={1}
      backdropOpacity={0.55}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.keyboardArea, { paddingTop: top + spacing.xl }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            { paddingBottom: Math.max(bottom, spacing.lg) },
          ]}
        >
          <View style={styles.titleBar}>
            <Text
              role="heading"
              variant="title"
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton
              icon={X}
              accessibilityLabel={t('common.close')}
              onPress={onClose}
            />
          </View>
          {header && <View style={styles.header}>{header}</View>}
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: 'black' },
  keyboardArea: {
    flex: 1,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flexGrow: 1 },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: screenMargin,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
  header: { paddingHorizontal: screenMargin, paddingBottom: spacing.md },
  content: { gap: spacing.lg, paddingHorizontal: screenMargin },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: screenMargin,
    paddingTop: spacing.lg,
  },
}));
