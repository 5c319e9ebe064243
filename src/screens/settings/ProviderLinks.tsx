import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components/cards/MenuRow';
import { RowGroup } from '../../components/cards/RowGroup';
import { QueryPlaceholder } from '../../components/states/QueryPlaceholder';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useGetProviderQuery } from '../../services/api/catalogue-api';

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
  const { data: provider, ...query } = useGetProviderQuery();

  if (!provider && query.error) {
    return <QueryPlaceholder isCompact query={query} />;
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
