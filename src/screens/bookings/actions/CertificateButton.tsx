import FileBadge from 'lucide-react-native/icons/file-badge';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../../components/buttons/Button';
import type { Booking } from '../../../services/api/types';
import { useOpenDocument } from './useOpenDocument';

interface CertificateButtonProps extends Pick<
  ButtonProps,
  'variant' | 'isCompact' | 'style'
> {
  booking: Booking;
}

export function CertificateButton({
  booking,
  ...buttonProps
}: CertificateButtonProps) {
  const { t } = useTranslation();
  const openDocument = useOpenDocument(booking);

  return (
    <Button
      {...buttonProps}
      icon={FileBadge}
      label={t('bookings.documents.certificate')}
      onPress={() => openDocument('certificate')}
    />
  );
}
