import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip } from '../../../components/inputs/FilterChip';
import { SearchField } from '../../../components/inputs/SearchField';
import { BottomSheet } from '../../../components/sheets/BottomSheet';
import { useAppDispatch } from '../../../redux/hooks';
import { filtersChanged } from '../../../redux/slices/search-slice';
import { useGetVenuesQuery } from '../../../services/api/catalogue-api';
import { FilterSheetFooter } from './FilterSheetFooter';
import { OptionsPlaceholder } from './OptionsPlaceholder';
import { useFilterSheet } from './useFilterSheet';
import { VenueChecklist } from './VenueChecklist';

interface LocationFilterProps {
  venueIds: string[];
  resultCount: number | undefined;
}

export function LocationFilter({ venueIds, resultCount }: LocationFilterProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [searchText, setSearchText] = useState('');
  const venuesQuery = useGetVenuesQuery();
  const venues = venuesQuery.data;

  function describeSelection(): string | undefined {
    if (venueIds.length === 0) {
      return undefined;
    }
    const firstVenue = venues?.find(venue => venue.id === venueIds[0]);
    return firstVenue && venueIds.length === 1
      ? firstVenue.city
      : t('search.locations.count', { count: venueIds.length });
  }

  const { chipProps, sheetProps } = useFilterSheet({
    name: t('search.locations.name'),
    value: describeSelection(),
    anyValue: t('search.locations.any'),
  });

  return (
    <>
      <FilterChip {...chipProps} />
      <BottomSheet
        {...sheetProps}
        title={t('search.locations.title')}
        isFullHeight
        onHidden={() => setSearchText('')}
        header={
          <SearchField
            placeholder={t('search.locations.placeholder')}
            value={searchText}
            onChangeText={setSearchText}
          />
        }
        footer={
          <FilterSheetFooter
            resultCount={resultCount}
            canClear={chipProps.isActive}
            onClear={() => dispatch(filtersChanged({ venueIds: [] }))}
            onClose={sheetProps.onClose}
          />
        }
      >
        {venues ? (
          <VenueChecklist
            venues={venues}
            selectedIds={venueIds}
            searchText={searchText}
          />
        ) : (
          <OptionsPlaceholder query={venuesQuery} />
        )}
      </BottomSheet>
    </>
  );
}
