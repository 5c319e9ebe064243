import { useFocusEffect, useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components/cards/MenuRow';
import { useServices } from '../../platform/ServicesProvider';
import type { SeminarSummary } from '../../services/api/types';
import { getFlipchartKey } from '../../services/files/pdf-files';

interface FlipchartRowProps {
  seminar: SeminarSummary;
  mediaId: string;
  title: string;
}

export function FlipchartRow({ seminar, mediaId, title }: FlipchartRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useServices();
  const [isStored, setIsStored] = useState(false);

  // The viewer downloads the file, so the answer can change while it is on top.
  useFocusEffect(
    useCallback(() => {
      files.find(getFlipchartKey(mediaId)).then(
        file => setIsStored(file !== null),
        () => setIsStored(false),
      );
    }, [files, mediaId]),
  );

  return (
    <MenuRow
      icon={isStored ? FileCheck : FileText}
      label={title}
      description={t(isStored ? 'media.pdfStored' : 'media.pdf')}
      onPress={() =>
        navigation.navigate('PdfViewer', {
          title,
          fileName: `${seminar.code} ${title}.pdf`,
          source: { seminarId: seminar.id, mediaId },
        })
      }
    />
  );
}
