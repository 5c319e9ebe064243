import type { TFunction } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { SearchField } from '../../components/inputs/SearchField';
import { Banner } from '../../components/states/Banner';
import { useServices } from '../../platform/ServicesProvider';
import { screenMargin, sizes, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme';
import type { SearchCenter } from './useSearchCenter';

interface CenterControlsProps {
  center: SearchCenter;
  /** Raises the controls above a map. */
  isFloating: boolean;
}

function describeCenter(center: SearchCenter, t: TFunction): string {
  const { coordinates, postcode, postcodeLocation, isLocating } = center;
  if (isLocating) {
    return t('map.locating');
  }
  if (!postcodeLocation) {
    return coordinates ? t('map.currentPosition') : postcode;
  }
  const { placeName, isApproximate } = postcodeLocation;
  // An approximate location's name may belong to another town.
  return isApproximate ? postcode : `${postcode} ${placeName}`;
}

/** The postcode field and the position button, with their error below them. */
export function CenterControls({ center, isFloating }: CenterControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { permissions } = useServices();
  const [isEditing, setIsEditing] = useState(false);
  const { coordinates, problem } = center;

  // The number pad has no return key on iOS, and it would cover the results.
  useEffect(() => {
    if (coordinates) {
      Keyboard.dismiss();
    }
  }, [coordinates]);

  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <SearchField
          placeholder={t('map.postcode')}
          value={isEditing ? center.postcode : describeCenter(center, t)}
          onChangeText={center.changePostcode}
          onSubmitEditing={center.submitPostcode}
          onFocus={() => setIsEditing(true)}
          onBlur={() => setIsEditing(false)}
          inputMode="numeric"
          autoComplete="postal-code"
          hasError={
            problem === 'unknownPostcode' || problem === 'incompletePostcode'
          }
          style={[styles.field, isFloating && styles.floating]}
        />
        <IconButton
          variant={isFloating ? 'floating' : 'muted'}
          icon={LocateFixed}
          iconColor="success"
          accessibilityLabel={t('map.usePosition')}
          isDisabled={center.isLocating}
          onPress={center.locatePhone}
          style={[styles.locateButton, isFloating && styles.floating]}
        />
      </View>
      {problem && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message={t(`map.problems.${problem}`)}
          action={
            problem === 'permissionDenied'
              ? {
                  label: t('common.openSettings'),
                  onPress: permissions.openSettings,
                }
              : undefined
          }
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: screenMargin,
    paddingTop: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
  locateButton: { width: sizes.control, height: sizes.control },
  floating: {
    backgroundColor: colors.surface,
    // The ring separates it from a dark map, where the shadow is invisible.
    boxShadow: `0 0 0 1px ${colors.border}, 0 2px 8px rgba(0, 0, 0, 0.2)`,
  },
}));
