import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionNotice } from '../../components/states/SectionNotice';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { Text } from '../../components/text/Text';
import { useLanguage } from '../../hooks/useLanguage';
import { useGetProviderQuery } from '../../services/api/catalogue-api';

export function CancellationTerms() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: provider, ...query } = useGetProviderQuery();

  if (!provider && query.error) {
    return (
      <SectionNotice
        icon={CircleAlert}
        message={t('bookings.terms.unavailable')}
        failedQuery={query}
      />
    );
  }
  return (
    <View style={styles.terms}>
      <Text variant="captionStrong">{t('bookings.terms.title')}</Text>
      {provider ? (
        <Text variant="caption" color="textSecondary">
          {provider.cancellationTerms[language]}
        </Text>
      ) : (
        <Skeleton>
          <SkeletonBlock height={36} />
        </Skeleton>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { gap: 2 },
});
