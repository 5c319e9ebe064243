import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart';
import { useTranslation } from 'react-i18next';

import { ApiForm } from '../../components/forms/ApiForm';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FormIntro } from '../../components/forms/FormIntro';
import { FormTextArea } from '../../components/forms/FormTextArea';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { useCloseWithToast } from '../../hooks/useCloseWithToast';
import { useServices } from '../../platform/ServicesProvider';
import { useSendFeedbackMutation } from '../../services/api/feedback-api';
import type { FormErrors } from '../../services/api/form-errors';
import fieldRules from '../../services/api/generated/field-rules.json';
import { RatingField } from './RatingField';

const rules = fieldRules.FeedbackCreate;

export function FeedbackScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServices().configuration;
  const [sendFeedback] = useSendFeedbackMutation();
  const closeScreen = useCloseWithToast(t('settings.feedback.sent'));

  function validateRating({ rating }: { rating: number }): FormErrors {
    return rating < rules.rating.minimum
      ? { rating: t('settings.feedback.ratingRequired') }
      : {};
  }

  return (
    <Screen>
      <StackHeader title={t('settings.feedback.title')} />
      <ApiForm
        schemaName="FeedbackCreate"
        initialValues={{ rating: 0, text: '' }}
        validate={validateRating}
        onSubmit={values => sendFeedback({ ...values, appVersion }).unwrap()}
      >
        <DiscardGuard />
        <ScreenScrollView>
          <FormIntro
            icon={MessageSquareHeart}
            title={t('settings.feedback.question')}
            message={t('settings.feedback.message')}
          />
          <RatingField />
          <FormTextArea
            name="text"
            label={t('settings.feedback.text')}
            characterLimit={rules.text.maxLength}
          />
        </ScreenScrollView>
        <SubmitBar
          label={t('settings.feedback.send')}
          onSucceeded={closeScreen}
        />
      </ApiForm>
    </Screen>
  );
}
