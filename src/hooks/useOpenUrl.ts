import { useTranslation } from 'react-i18next';

import { useToast } from '../components/states/Toast';
import { useServices } from '../platform/ServicesProvider';

/** Returns a function that opens a web or mail link, and tells the user when no app can. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { externalLinks } = useServices();
  const showToast = useToast();

  return async url => {
    if (!(await externalLinks.openUrl(url))) {
      showToast({ message: t('errors.linkFailed') });
    }
  };
}
