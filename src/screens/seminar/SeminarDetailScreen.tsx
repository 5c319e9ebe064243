import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryPlaceholder } from '../../components/states/QueryPlaceholder';
import { useSeminar } from '../../hooks/useSeminar';
import type { StackScreenProps } from '../../navigation/routes';
import { isApiError } from '../../services/api/api-error';
import { SeminarPage } from './SeminarPage';
import { SeminarSkeleton } from './SeminarSkeletons';

export function SeminarDetailScreen({
  navigation,
  route: { params },
}: StackScreenProps<'SeminarDetail'>) {
  const { t } = useTranslation();
  const query = useSeminar(params);
  const { summary, error } = query;
  // 422: the id or code is malformed.
  const isNotFound =
    isApiError(error) && (error.status === 404 || error.status === 422);

  if (summary && !isNotFound) {
    // A link to another seminar replaces the params; the key discards open sheets.
    return <SeminarPage key={summary.id} seminar={summary} query={query} />;
  }

  function renderPlaceholder() {
    if (isNotFound) {
      return (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('seminar.notFound.title')}
          message={t('seminar.notFound.message')}
          action={{
            label: t('seminar.findSeminar'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Search' }),
          }}
        />
      );
    }
    return <QueryPlaceholder query={query} skeleton={<SeminarSkeleton />} />;
  }

  return (
    <Screen>
      <StackHeader
        title={'code' in params ? params.code : t('seminar.fallbackTitle')}
      />
      <ScreenScrollView>{renderPlaceholder()}</ScreenScrollView>
    </Screen>
  );
}
