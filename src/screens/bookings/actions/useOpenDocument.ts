import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Booking } from '../../../services/api/types';
import type { DocumentKind } from '../../../services/files/pdf-files';

export function useOpenDocument(booking: Booking) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (documentKind: DocumentKind) => {
    const titleKey = `bookings.documents.titles.${documentKind}` as const;
    navigation.navigate('PdfViewer', {
      title: t(titleKey),
      // The documents are German in every app language, and so are their file names.
      fileName: `${t(titleKey, { lng: 'de' })} ${booking.seminar.code}.pdf`,
      source: { bookingId: booking.id, documentKind },
    });
  };
}
