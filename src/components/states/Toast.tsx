import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, screenMargin, sizes, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';

interface ToastOptions {
  message: string;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (toast: ToastOptions) => void;

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
// Clears the tab bar.
const MIN_BOTTOM_OFFSET = 88;

const ToastContext = createContext<ShowToast | null>(null);

/** The focused screen's action bar reports its height here, so that a toast stays above it. */
export const ActionBarHeightContext = createContext<(height: number) => void>(
  () => {},
);

/** Returns a function that shows a short confirmation and replaces the previous one. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast was called outside a ToastProvider.');
  }
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [actionBarHeight, setActionBarHeight] = useState(0);

  useEffect(() => {
    if (!toast) {
      return;
    }
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <ActionBarHeightContext value={setActionBarHeight}>
        {children}
      </ActionBarHeightContext>
      {toast && (
        <Toast
          {...toast}
          actionBarHeight={actionBarHeight}
          onDismiss={() => setToast(null)}
        />
      )}
    </ToastContext>
  );
}

interface ToastProps extends ToastOptions {
  actionBarHeight: number;
  onDismiss: () => void;
}

function Toast({ message, action, actionBarHeight, onDismiss }: ToastProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const bottomOffset = Math.max(
    bottom + MIN_BOTTOM_OFFSET,
    actionBarHeight + spacing.sm,
  );
  useAnnouncement(message);

  return (
    <View
      role="status"
      style={[
        styles.toast,
        { bottom: bottomOffset },
        !action && styles.passive,
      ]}
    >
      <Text color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        >
          <Text variant="buttonCompact" color="inverseLink">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: screenMargin,
    right: screenMargin,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  passive: { pointerEvents: 'none' },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
}));
