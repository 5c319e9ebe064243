import type { ReactNode } from 'react';

import { Button } from '../buttons/Button';
import { Text } from '../text/Text';
import { BottomSheet } from './BottomSheet';

interface ConfirmationSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel: string;
  onConfirm: () => void;
  onDismiss: () => void;
  onHidden?: () => void;
  isLoading?: boolean;
  /** Further content below the message, such as terms or an error banner. */
  children?: ReactNode;
}

/** Asks before an action that cannot be undone. */
export function ConfirmationSheet({
  message,
  confirmLabel,
  dismissLabel,
  onConfirm,
  onDismiss,
  isLoading,
  children,
  ...sheetProps
}: ConfirmationSheetProps) {
  return (
    <BottomSheet
      {...sheetProps}
      onClose={onDismiss}
      footer={
        <>
          <Button
            variant="danger"
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button variant="muted" label={dismissLabel} onPress={onDismiss} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {children}
    </BottomSheet>
  );
}
