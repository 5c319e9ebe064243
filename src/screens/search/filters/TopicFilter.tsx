import { useTranslation } from 'react-i18next';

import { FilterChip } from '../../../components/inputs/FilterChip';
import { RadioGroup } from '../../../components/inputs/RadioGroup';
import { BottomSheet } from '../../../components/sheets/BottomSheet';
import { useAppDispatch } from '../../../redux/hooks';
import { filtersChanged } from '../../../redux/slices/search-slice';
import { useGetTopicsQuery } from '../../../services/api/catalogue-api';
import { OptionsPlaceholder } from './OptionsPlaceholder';
import { useFilterSheet } from './useFilterSheet';

export function TopicFilter({ topicId }: { topicId: string | null }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const topicsQuery = useGetTopicsQuery();
  const topics = topicsQuery.data;
  const name = t('search.topic.name');
  const anyValue = t('search.topic.any');
  const topicName = topics?.find(topic => topic.id === topicId)?.name ?? name;
  const { chipProps, sheetProps } = useFilterSheet({
    name,
    value: topicId ? topicName : undefined,
    anyValue,
  });

  function selectTopic(nextTopicId: string | null) {
    dispatch(filtersChanged({ topicId: nextTopicId }));
    sheetProps.onClose();
  }

  return (
    <>
      <FilterChip {...chipProps} />
      <BottomSheet {...sheetProps}>
        {topics ? (
          <RadioGroup
            label={name}
            isLabelHidden
            options={[
              { value: null, label: anyValue },
              ...topics.map(topic => ({ value: topic.id, label: topic.name })),
            ]}
            value={topicId}
            onChange={selectTopic}
          />
        ) : (
          <OptionsPlaceholder query={topicsQuery} />
        )}
      </BottomSheet>
    </>
  );
}
