import FilePen from 'lucide-react-native/icons/file-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MenuRow } from '../../../components/cards/MenuRow';
import { RowGroup } from '../../../components/cards/RowGroup';
import { Section } from '../../../components/layout/Section';
import { Text } from '../../../components/text/Text';
import { useLanguage } from '../../../hooks/useLanguage';
import type { Booking, Role } from '../../../services/api/types';
import { formatDocumentDetails } from '../../../services/bookings/booking-texts';
import {
  listNextSteps,
  needsResolution,
} from '../../../services/bookings/next-steps';
import { spacing } from '../../../themes/metrics';
import { formatDate } from '../../../utils/date-format';
import { useOpenDocument } from '../actions/useOpenDocument';
import { DocumentDetailsSheet } from '../forms/DocumentDetailsSheet';
import { StepRow } from './StepRow';
import { useCompletedSteps } from './useCompletedSteps';

interface NextStepsSectionProps {
  booking: Booking;
  userRole: Role;
}

/** Guides from the reservation to the firm booking. No step blocks another. */
export function NextStepsSection({ booking, userRole }: NextStepsSectionProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const openDocument = useOpenDocument(booking);
  const { completedSteps, toggleCompletedStep } = useCompletedSteps(booking);
  const [isEditingDetails, setIsEditingDetails] = useState(false);
  const steps = listNextSteps({ ...booking, completedSteps }, userRole);

  return (
    <Section title={t('bookings.steps.title')}>
      <RowGroup>
        <View style={styles.steps}>
          {steps.map(({ name, isDone, documentKind }, index) => (
            <StepRow
              key={name}
              title={t(`bookings.steps.${name}.title`)}
              description={t(`bookings.steps.${name}.description`, {
                date: formatDate(booking.reservedAt, language),
              })}
              isDone={isDone}
              isLast={index === steps.length - 1}
              actions={
                documentKind && {
                  onToggle: () => toggleCompletedStep(documentKind),
                  onOpen: () => openDocument(documentKind),
                }
              }
            />
          ))}
        </View>
        <MenuRow
          icon={FilePen}
          label={t('bookings.documents.details.title')}
          description={formatDocumentDetails(booking, userRole, language, t)}
          onPress={() => setIsEditingDetails(true)}
        />
      </RowGroup>
      <Text variant="caption" color="textSecondary">
        {t(`bookings.steps.roleHints.${userRole}`)}
      </Text>
      {isEditingDetails && (
        <DocumentDetailsSheet
          booking={booking}
          asksMeetingDate={needsResolution(userRole)}
          onClosed={() => setIsEditingDetails(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  steps: { padding: spacing.xs, paddingEnd: spacing.lg },
});
