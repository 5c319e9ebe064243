import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { BottomSheet } from '../../../components/sheets/BottomSheet';
import { useSheetPresence } from '../../../components/sheets/useSheetPresence';
import { ErrorBanner } from '../../../components/states/ErrorBanner';
import { OfflineBanner } from '../../../components/states/OfflineBanner';
import { Text } from '../../../components/text/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsOffline } from '../../../hooks/useIsOffline';

interface FormSheetProps {
  title: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  /** Says why the form can no longer be submitted, and disables its button. */
  blockingError?: string;
  onClosed: () => void;
  children: ReactNode;
}

/** Shows the surrounding form in a sheet, which closes after a successful submit. */
export function FormSheet({
  title,
  submitLabel,
  blockingError,
  onClosed,
  children,
}: FormSheetProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const form = useForm();

  const { values, initialValues, submitting, submitError, submitSucceeded } =
    useFormState();
  const { close, ...presenceProps } = useSheetPresence(onClosed);
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  useAnnouncement(isAskingToDiscard ? t('common.discard.title') : undefined);
  const closeAfterSubmit = useEffectEvent(close);

  useEffect(() => {
    if (submitSucceeded) {
      closeAfterSubmit();
    }
  }, [submitSucceeded]);

  // The fields unmount behind Sign In or the discard question, and react-final-form resets an unregistered field.
  useEffect(() => {
    const unregisterFunctions = Object.keys(form.getState().values).map(name =>
      form.registerField(name, () => {}, {}),
    );
    return () => unregisterFunctions.forEach(unregister => unregister());
  }, [form]);

  function handleCloseRequest() {
    // The outcome of a running request would otherwise go unreported.
    if (submitting) {
      return;
    }
    const hasEditedText = Object.entries(values).some(
      ([name, value]) =>
        typeof value === 'string' && value.trim() !== initialValues?.[name],
    );
    if (hasEditedText) {
      setIsAskingToDiscard(true);
    } else {
      close();
    }
  }

  // The same sheet asks, because iOS cannot dismiss two stacked modals at once.
  if (isAskingToDiscard) {
    const keepEditing = () => setIsAskingToDiscard(false);
    return (
      <BottomSheet
        {...presenceProps}
        title={t('common.discard.title')}
        onClose={keepEditing}
        footer={
          <>
            <Button
              variant="danger"
              label={t('common.discard.confirm')}
              onPress={close}
            />
            <Button
              variant="muted"
              label={t('common.discard.dismiss')}
              onPress={keepEditing}
            />
          </>
        }
      >
        <Text color="textSecondary">{t('common.discard.message')}</Text>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      {...presenceProps}
      title={title}

      onClose={handleCloseRequest}
      footer={
        <>
          <OfflineBanner />
          <ErrorBanner
            message={blockingError ?? (isOffline ? undefined : submitError)}
          />
          <Button
            label={submitLabel ?? t('common.save')}
            isDisabled={isOffline || blockingError !== undefined}
            isLoading={submitting || submitSucceeded}
            onPress={form.submit}
          />
        </>
      }
    >
      {children}
    </BottomSheet>
  );
}
