import { useTranslation } from 'react-i18next';

import { FilterChip } from '../../../components/inputs/FilterChip';
import { RadioGroup } from '../../../components/inputs/RadioGroup';
import { BottomSheet } from '../../../components/sheets/BottomSheet';
import { useLanguage } from '../../../hooks/useLanguage';
import { useAppDispatch } from '../../../redux/hooks';
import { filtersChanged } from '../../../redux/slices/search-slice';
import {
  type DateRange,
  formatDateRange,
  PRESET_MONTH_COUNTS,
} from '../../../services/search/date-range';
import { DateBoundFields } from './DateBoundFields';
import { FilterSheetFooter } from './FilterSheetFooter';
import { useFilterSheet } from './useFilterSheet';

interface DateRangeFilterProps {
  range: DateRange | null;
  resultCount: number | undefined;
}

/** Returns null for "Any time", and undefined for chosen dates, which match no preset. */
function getPresetValue(range: DateRange | null): number | null | undefined {
  if (!range) {
    return null;
  }
  return 'monthCount' in range ? range.monthCount : undefined;
}

export function DateRangeFilter({ range, resultCount }: DateRangeFilterProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const name = t('search.dates.name');
  const anyValue = t('search.dates.any');
  const { chipProps, sheetProps } = useFilterSheet({
    name,
    value: range ? formatDateRange(range, language, t) : undefined,
    anyValue,
  });

  function setRange(dateRange: DateRange | null) {
    dispatch(filtersChanged({ dateRange }));
  }

  return (
    <>
      <FilterChip {...chipProps} />
      <BottomSheet
        {...sheetProps}
        footer={
          <FilterSheetFooter
            resultCount={resultCount}
            canClear={chipProps.isActive}
            onClear={() => setRange(null)}
            onClose={sheetProps.onClose}
          />
        }
      >
        <DateBoundFields range={range} onChange={setRange} />
        <RadioGroup
          label={name}
          isLabelHidden
          options={[
            { value: null, label: anyValue },
            ...PRESET_MONTH_COUNTS.map(count => ({
              value: count,
              label: t('search.dates.preset', { count }),
            })),
          ]}
          value={getPresetValue(range)}
          onChange={monthCount => setRange(monthCount ? { monthCount } : null)}
        />
      </BottomSheet>
    </>
  );
}
