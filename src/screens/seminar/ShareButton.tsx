import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/buttons/IconButton';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import type { SeminarSummary } from '../../services/api/types';
import { useShareItems } from '../bookings/actions/useShareItems';
import { SeminarCaption } from '../bookings/SeminarCaption';

export function ShareButton({ seminar }: { seminar: SeminarSummary }) {
  const { t } = useTranslation();
  const shareItems = useShareItems(seminar);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={Share2}
        accessibilityLabel={t('seminar.share.action')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('seminar.share.title')}
          items={Object.values(shareItems)}
          onClosed={() => setIsMenuOpen(false)}
        >
          <SeminarCaption seminar={seminar} />
        </MenuSheet>
      )}
    </>
  );
}
