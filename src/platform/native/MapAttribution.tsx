import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '../../components/buttons/Touchable';
import { Text } from '../../components/text/Text';
import { radii, sizes, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme';
import { nativeExternalLinks } from './links';

const LINKS = [
  { name: 'mapbox', url: 'https://www.mapbox.com/about/maps' },
  { name: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'improveMap', url: 'https://apps.mapbox.com/feedback/' },
] as const;

interface MapAttributionProps {
  bottom: number;
}

export function MapAttribution({ bottom }: MapAttributionProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.links, { bottom }]}>
      {LINKS.map(({ name, url }) => (
        <Touchable
          key={name}
          role="link"
          style={styles.link}
          onPress={() => nativeExternalLinks.openUrl(url)}
        >
          <Text variant="tab" maxFontSizeMultiplier={1.3} style={styles.label}>
            {t(`platform.attribution.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  links: {
    position: 'absolute',
    // Leaves the corner to the system map's own legal link.
    left: 72,
    right: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
    pointerEvents: 'box-none',
  },
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs,
  },
  label: {
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
