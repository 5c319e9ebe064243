import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabHeader } from '../../components/layout/TabHeader';
import type { VenueMapProps } from '../../platform/map';
import { useServices } from '../../platform/ServicesProvider';
import type { Venue } from '../../services/api/types';
import { radii, sizes, spacing } from '../../themes/metrics';
import { formatSeminarCount } from './VenueList';

interface MapAreaProps extends Omit<VenueMapProps, 'pins' | 'insets'> {
  venues: Venue[];
  isMapVisible: boolean;
  /** The controls at the top. They stay mounted when the map fails, and so keep the focus. */
  children: ReactNode;
}

/** The upper part of the screen: the controls, over the map or below a title. */
export function MapArea({
  venues,
  isMapVisible,
  children,
  ...mapProps
}: MapAreaProps) {
  const { t } = useTranslation();
  const { VenueMap } = useServices();
  const { top } = useSafeAreaInsets();
  const pins = venues.map(venue => ({
    id: venue.id,
    lat: venue.lat,
    lng: venue.lng,
    seminarCount: venue.upcomingSeminarCount,
    accessibilityLabel: `${venue.city}, ${formatSeminarCount(venue, t)}`,
  }));

  return (
    <View style={isMapVisible && styles.withMap}>
      <View style={[styles.overlay, { paddingTop: top }]}>
        {!isMapVisible && <TabHeader title={t('map.title')} />}
        {children}
      </View>
      {isMapVisible && VenueMap && (
        <VenueMap
          {...mapProps}
          pins={pins}
          insets={{
            top: top + spacing.sm + sizes.control,
            bottom: radii.sheet,
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends behind the panel's rounded corners, and grows if large text needs more room.
  withMap: {
    minHeight: '54%',
    paddingBottom: radii.sheet + spacing.sm,
    marginBottom: -radii.sheet,
  },
  // Drawn above the map, yet first in the screen reader's order.
  overlay: { zIndex: 1, pointerEvents: 'box-none' },
});
