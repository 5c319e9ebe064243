import Hash from 'lucide-react-native/icons/hash';
import Link from 'lucide-react-native/icons/link';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import type { MenuItem } from '../../../components/sheets/MenuSheet';
import { useToast } from '../../../components/states/Toast';
import { useLanguage } from '../../../hooks/useLanguage';
import { useServices } from '../../../platform/ServicesProvider';
import type { SeminarSummary } from '../../../services/api/types';
import {
  buildSeminarLink,
  buildShareText,
} from '../../../services/catalogue/share-text';

/** Returns the menu items that pass `seminar` on to colleagues. */
export function useShareItems(seminar: SeminarSummary) {
  const { t } = useTranslation();
  const language = useLanguage();
  const showToast = useToast();
  const { clipboard, configuration, sharing } = useServices();
  const { code, title } = seminar;
  const link = buildSeminarLink(configuration.apiBaseUrl, code);

  function showFailure() {
    showToast({ message: t('seminar.share.failed') });
  }

  function copyText(text: string, message: string) {
    clipboard.copyText(text).then(() => showToast({ message }), showFailure);
  }

  return {
    send: {
      icon: Share2,
      label: t('seminar.share.send'),
      onSelect: () =>
        sharing
          .shareText({
            title,
            message: buildShareText(seminar, link, language, t),
          })
          .catch(showFailure),
    },
    copyLink: {
      icon: Link,
      label: t('seminar.share.copyLink'),
      onSelect: () => copyText(link, t('seminar.share.linkCopied')),
    },
    copyCode: {
      icon: Hash,
      label: t('seminar.share.copyCode'),
      value: code,
      onSelect: () => copyText(code, t('seminar.share.codeCopied')),
    },
  } satisfies Record<string, MenuItem>;
}
