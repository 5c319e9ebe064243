import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, screenMargin, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme';
import { IconButton } from '../buttons/IconButton';
import { FieldScrollView } from '../layout/FieldScrollView';
import { Text } from '../text/Text';
import { DoubleTapGuard } from './DoubleTapGuard';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Called once the sheet is gone. iOS can present nothing else before then. */
  onHidden?: () => void;
  /** Keeps the sheet from shrinking while its list is being filtered. */
  isFullHeight?: boolean;
  /** Stays in view above the scrolling content. */
  header?: ReactNode;
  /** Scrolls when it does not fit. Unmounted while the sheet is hidden. */
  children: ReactNode;
  /** Stays in view below the scrolling content and above the keyboard. */
  footer?: ReactNode;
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
}: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const bottomPadding = Math.max(bottom, spacing.lg);
  const animationDuration = useReducedMotion() ? 1 : 220;
  // A modal would cover a screen that a link or an expired session opens above its own.
  const isFocused = useIsFocused();
  // On iOS, `onModalHide` precedes the dismissal of the modal's view controller.
  const hideProps =
    Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden };

  return (
    <Modal
      {...hideProps}
      isVisible={isVisible && isFocused}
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
      onModalWillShow={Keyboard.dismiss}
      animationInTiming={animationDuration}
      animationOutTiming={animationDuration}
      backdropTransitionOutTiming={1}
      backdropOpacity={0.55}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, so the sheet's inset may slide behind it.
        keyboardVerticalOffset={spacing.lg - bottomPadding}

        style={[styles.keyboardArea, { paddingTop: top + spacing.xl }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            { paddingBottom: bottomPadding },
          ]}
        >
          <View style={styles.titleBar}>
            <Text
              role="heading"
              variant="title"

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
          <FieldScrollView contentContainerStyle={styles.content}>
            {children}
          </FieldScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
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
