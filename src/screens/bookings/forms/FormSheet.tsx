import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { BottomSheet } from '../../../components/sheets/BottomSheet';
import { useSheetPresence } from '../../../components/sheets/useSheetPresence';
import { ErrorBanner } from '../../../components/states/ErrorBanner';
import { OfflineBanner } from '../../../components/states/OfflineBanner';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { DiscardQuestion } from './DiscardQuestion';

interface FormSheetProps {
  title: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  onClosed: () => void;
  children: ReactNode;
}

/** Shows the surrounding form in a sheet, which closes after a successful submit. */
export function FormSheet({
  title,
  submitLabel,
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
  const closeAfterSubmit = useEffectEvent(close);

  useEffect(() => {
    if (submitSucceeded) {
      closeAfterSubmit();
    }
  }, [submitSucceeded]);

  // The fields unmount while Sign In covers the sheet, and react-final-form resets an unregistered field.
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

  return (
    <BottomSheet
      {...presenceProps}
      title={title}
      onClose={handleCloseRequest}
      footer={
        isAskingToDiscard ? (
          <DiscardQuestion
            onDiscard={close}
            onKeep={() => setIsAskingToDiscard(false)}
          />
        ) : (
          <>
            <OfflineBanner />
            <ErrorBanner message={isOffline ? undefined : submitError} />
            <Button
              label={submitLabel ?? t('bookings.form.save')}
              isDisabled={isOffline}
              isLoading={submitting || submitSucceeded}
              onPress={form.submit}
            />
          </>
        )
      }
    >
      {children}
    </BottomSheet>
  );
}
