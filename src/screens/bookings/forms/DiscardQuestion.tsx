import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { Text } from '../../../components/text/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

interface DiscardQuestionProps {
  onDiscard: () => void;
  onKeep: () => void;
}

/** Replaces a sheet's footer, because iOS cannot dismiss two stacked modals at once. */
export function DiscardQuestion({ onDiscard, onKeep }: DiscardQuestionProps) {
  const { t } = useTranslation();
  const question = t('profile.discard.title');
  useAnnouncement(question);

  return (
    <>
      <Text role="heading" variant="section">
        {question}
      </Text>
      <Button
        variant="danger"
        label={t('profile.discard.confirm')}
        onPress={onDiscard}
      />
      <Button
        variant="muted"
        label={t('profile.discard.dismiss')}
        onPress={onKeep}
      />
    </>
  );
}
