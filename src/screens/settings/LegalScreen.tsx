import { useTranslation } from 'react-i18next';

import { Card } from '../../components/cards/Card';
import { MenuRow } from '../../components/cards/MenuRow';
import { RowGroup } from '../../components/cards/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { Text } from '../../components/text/Text';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useGetProviderQuery } from '../../services/api/catalogue-api';
import { ProviderLinks } from './ProviderLinks';

const credits = [
  { key: 'map', name: 'Mapbox', url: 'https://www.mapbox.com/about/maps' },
  {
    key: 'mapData',
    name: 'OpenStreetMap',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    key: 'postcodes',
    name: 'OpenGeoDB',
    url: 'http://opengeodb.org',
  },
  { key: 'weather', name: 'Open-Meteo', url: 'https://open-meteo.com' },
  { key: 'font', name: 'Noto Sans', url: 'https://openfontlicense.org' },
  { key: 'icons', name: 'Lucide', url: 'https://lucide.dev/license' },
] as const;

export function LegalScreen() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { data: provider } = useGetProviderQuery();

  return (
    <Screen>
      <StackHeader title={t('settings.legal.title')} />
      <ScreenScrollView>
        <Section title={t('settings.legal.provider')}>
          <ProviderLinks pages={['terms', 'privacy', 'imprint']} />
          {provider && (
            <Card isPadded>
              <Text selectable color="textSecondary">
                <Text variant="bodyStrong">{provider.name}</Text>
                {['', provider.address, provider.phone, provider.email].join(
                  '\n',
                )}
              </Text>
            </Card>
          )}
        </Section>
        <Section title={t('settings.legal.credits.title')}>
          <RowGroup>
            {credits.map(({ key, name, url }) => (
              <MenuRow
                key={key}
                variant="external"
                label={name}
                description={t(`settings.legal.credits.${key}`)}
                onPress={() => openUrl(url)}
              />
            ))}
          </RowGroup>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
