import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../../components/buttons/Button';
import { useOpenUrl } from '../../../hooks/useOpenUrl';

interface JoinOnlineButtonProps extends Pick<
  ButtonProps,
  'isCompact' | 'style'
> {
  onlineLink: string;
}

export function JoinOnlineButton({
  onlineLink,
  ...buttonProps
}: JoinOnlineButtonProps) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <Button
      {...buttonProps}
      icon={Video}
      label={t('seminar.actions.joinOnline')}
      onPress={() => openUrl(onlineLink)}
    />
  );
}
