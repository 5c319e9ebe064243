import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components/cards/MenuRow';
import { RowGroup } from '../../components/cards/RowGroup';
import { ErrorState } from '../../components/states/ErrorState';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useGetProviderQuery } from '../../services/api/catalogue-api';
import { getErrorText } from '../../services/api/error-text';

const iconsByPage = {
  terms: FileText,
  privacy: ShieldCheck,
  imprint: Landmark,
};

interface ProviderLinksProps {
  pages: (keyof typeof iconsByPage)[];
}

/** Links to the provider's legal pages, whose addresses come from the server. */
export function ProviderLinks({ pages }: ProviderLinksProps) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { data: provider, error, isFetching, refetch } = useGetProviderQuery();

  if (!provider && error) {
    return (
      <ErrorState
        isCompact
        message={getErrorText(error, t)}
        onRetry={refetch}
        isRetrying={isFetching}
      />
    );
  }
  return (
    <RowGroup>
      {pages.map(page => (
        <MenuRow
          key={page}
          variant="external"
          icon={iconsByPage[page]}
          label={t(`settings.legal.${page}`)}
          isLoading={!provider}
          onPress={() => provider && openUrl(provider[`${page}Url`])}
        />
      ))}
    </RowGroup>
  );
}
