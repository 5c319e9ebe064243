import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../sheets/ConfirmationSheet';

interface DiscardGuardProps {
  /** Handles going back instead, for a form with steps. */
  onBack?: () => void;
}

/** Asks before the screen is left with unsent changes in the surrounding form. */
export function DiscardGuard({ onBack }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dirty, submitSucceeded } = useFormState({
    subscription: { dirty: true, submitSucceeded: true },
  });
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const [isConfirmed, setIsConfirmed] = useState(false);

  usePreventRemove(
    Boolean(dirty) && !submitSucceeded,
    ({ data: { action } }) => {
      if (onBack && ['GO_BACK', 'POP'].includes(action.type)) {
        onBack();
      } else {
        setBlockedAction(action);
      }
    },
  );

  return (
    <ConfirmationSheet
      isVisible={blockedAction !== undefined && !isConfirmed}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      dismissLabel={t('common.discard.dismiss')}
      onConfirm={() => setIsConfirmed(true)}
      onDismiss={() => setBlockedAction(undefined)}
      // Removing a screen that still presents a modal leaves the modal behind on iOS.
      onHidden={() =>
        isConfirmed && blockedAction && navigation.dispatch(blockedAction)
      }
    />
  );
}
