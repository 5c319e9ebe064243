import { useEffect, useEffectEvent } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../buttons/Button';
import { ActionBar } from '../layout/ActionBar';
import { ErrorBanner } from '../states/ErrorBanner';

interface SubmitBarProps extends Pick<
  ButtonProps,
  'label' | 'variant' | 'isDisabled'
> {
  /** Replaces submitting, for a step that is not the last. */
  onPress?: () => void;
  /** Also mentions invalid fields, for a long form in which they may be out of view. */
  reportsFieldErrors?: boolean;
  /** Called after `DiscardGuard` has been disabled, so it may navigate. */
  onSucceeded?: () => void;
}

/** The surrounding form's submit button, with any failure that belongs to no field. */
export function SubmitBar({
  onPress,
  reportsFieldErrors = false,
  onSucceeded,
  ...buttonProps
}: SubmitBarProps) {
  const { t } = useTranslation();
  const { submit } = useForm();
  const { submitting, submitError, submitSucceeded, submitFailed, invalid } =
    useFormState();
  const fieldErrorNotice =
    reportsFieldErrors && submitFailed && invalid
      ? t('errors.codes.validation_failed')
      : undefined;
  const reportSuccess = useEffectEvent(() => onSucceeded?.());

  useEffect(() => {
    if (submitSucceeded) {
      reportSuccess();
    }
  }, [submitSucceeded]);

  return (
    <ActionBar>
      <ErrorBanner message={submitError ?? fieldErrorNotice} />
      <Button
        {...buttonProps}
        isLoading={submitting}
        onPress={onPress ?? submit}
      />
    </ActionBar>
  );
}
