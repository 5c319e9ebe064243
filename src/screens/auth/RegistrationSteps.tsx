import { useEffect, useRef, useState } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  type ScrollView,
  StyleSheet,
  type TextInput,
  View,
} from 'react-native';

import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Text } from '../../components/text/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../themes/metrics';
import { ConsentFields } from './fields/ConsentFields';
import { ContactFields } from './fields/ContactFields';
import { EmailField } from './fields/EmailField';
import { PasswordField } from './fields/PasswordField';
import { WorkplaceFields } from './fields/WorkplaceFields';
import { StepProgress } from './StepProgress';
import { useFinishSignIn } from './useFinishSignIn';

const steps = [
  { name: 'login', fieldNames: ['email', 'password'] },
  { name: 'contact', fieldNames: ['firstName', 'lastName', 'phone'] },
  { name: 'workplace', fieldNames: ['employer', 'companyPostcode', 'role'] },
  { name: 'consent', fieldNames: ['termsAccepted'] },
] as const;

type Step = (typeof steps)[number];

function hasError(step: Step, errors: object | undefined): boolean {
  return step.fieldNames.some(name => errors && name in errors);
}

/** Shows the surrounding registration form one step at a time. */
export function RegistrationSteps() {
  const { t } = useTranslation();
  const { submit } = useForm();
  const { errors, submitErrors } = useFormState({
    subscription: { errors: true, submitErrors: true },
  });
  const finishSignIn = useFinishSignIn('auth.register.done');
  const scrollView = useRef<ScrollView>(null);
  const passwordInput = useRef<TextInput>(null);
  const [step, setStep] = useState<Step>(steps[0]);
  const stepIndex = steps.indexOf(step);
  const previousStep = steps[stepIndex - 1];
  const nextStep = steps[stepIndex + 1];
  const isStepValid = !hasError(step, errors);
  const position = t('auth.register.position', {
    number: stepIndex + 1,
    total: steps.length,
  });
  const title = t(`auth.register.steps.${step.name}`);
  useAnnouncement(`${position}: ${title}`);

  useEffect(() => {
    const refusedStep = steps.find(candidate =>
      hasError(candidate, submitErrors),
    );
    if (refusedStep) {
      setStep(refusedStep);
    }
  }, [submitErrors]);

  useEffect(() => {
    Keyboard.dismiss();
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [step]);

  function getStepStyle(name: Step['name']) {
    return name === step.name ? styles.currentStep : styles.otherStep;
  }

  function completeStep() {
    if (!nextStep) {
      submit();
    } else if (isStepValid) {
      setStep(nextStep);
    }
  }

  return (
    <>
      <DiscardGuard onBack={previousStep && (() => setStep(previousStep))} />
      <StepProgress completedCount={stepIndex + 1} stepCount={steps.length} />
      <ScreenScrollView ref={scrollView}>
        <View>
          <Text variant="caption" color="textSecondary">
            {position}
          </Text>
          <Text role="heading" variant="title">
            {title}
          </Text>
        </View>
        {/* Hidden and not unmounted: react-final-form resets a field that mounts again. */}
        <View style={getStepStyle('login')}>
          <EmailField nextInput={passwordInput} />
          <PasswordField
            ref={passwordInput}
            name="password"
            label={t('auth.password')}
            isNew
            onSubmitEditing={completeStep}
          />
        </View>
        <View style={getStepStyle('contact')}>
          <ContactFields />
        </View>
        <View style={getStepStyle('workplace')}>
          <WorkplaceFields />
        </View>
        <View style={getStepStyle('consent')}>
          <ConsentFields />
        </View>
      </ScreenScrollView>
      <SubmitBar
        label={t(nextStep ? 'auth.register.next' : 'auth.createAccount')}
        isDisabled={!isStepValid}
        onPress={completeStep}
        onSucceeded={finishSignIn}
      />
    </>
  );
}

const styles = StyleSheet.create({
  currentStep: { gap: spacing.lg },
  otherStep: { display: 'none' },
});
