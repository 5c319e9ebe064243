import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/cards/RowGroup';
import { CheckboxRow } from '../../../components/inputs/CheckboxRow';
import { EmptyState } from '../../../components/states/EmptyState';
import { useAppDispatch } from '../../../redux/hooks';
import { venueToggled } from '../../../redux/slices/search-slice';
import type { Venue } from '../../../services/api/types';
import {
  filterVenues,
  formatVenueName,
} from '../../../services/search/venue-options';

interface VenueChecklistProps {
  venues: Venue[];
  selectedIds: string[];
  searchText: string;
}

export function VenueChecklist({
  venues,
  selectedIds,
  searchText,
}: VenueChecklistProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // The selection at opening comes first. A row does not move when it is pressed.
  const [leadingIds] = useState(selectedIds);
  const matchingVenues = filterVenues(venues, searchText).sort(
    (first, second) =>
      Number(leadingIds.includes(second.id)) -
      Number(leadingIds.includes(first.id)),
  );

  if (matchingVenues.length === 0) {
    return (
      <EmptyState
        isCompact
        icon={MapPinOff}
        title={t('search.locations.noMatchTitle')}
        message={t('search.locations.noMatchMessage')}
      />
    );
  }

  return (
    <RowGroup>
      {matchingVenues.map(venue => (
        <CheckboxRow
          key={venue.id}
          label={formatVenueName(venue, venues)}
          description={t('common.seminarCount', {
            count: venue.upcomingSeminarCount,
          })}
          value={selectedIds.includes(venue.id)}
          onChange={() => dispatch(venueToggled(venue.id))}
        />
      ))}
    </RowGroup>
  );
}
