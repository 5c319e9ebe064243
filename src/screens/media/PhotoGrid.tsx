import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import type { Media } from '../../services/api/attendance-api';
import { radii, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme';

// A seminar can have hundreds of photos; the viewer pages through all of them.
const MAX_THUMBNAIL_COUNT = 12;

interface PhotoGridProps {
  seminarId: string;
  photos: Media[];
  /** A failed thumbnail is tried again after each fetch of the list. */
  fetchedAt: number | undefined;
}

export function PhotoGrid({ seminarId, photos, fetchedAt }: PhotoGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const hiddenCount = photos.length - MAX_THUMBNAIL_COUNT;

  return (
    <View style={styles.grid}>
      {photos.slice(0, MAX_THUMBNAIL_COUNT).map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <Touchable
            aria-label={t('media.photo', {
              number: index + 1,
              total: photos.length,
            })}
            onPress={() =>
              navigation.navigate('PhotoViewer', {
                seminarId,
                mediaId: photo.id,
              })
            }
            style={styles.tile}
          >
            <Thumbnail
              url={photo.thumbUrl ?? photo.url}
              fetchedAt={fetchedAt}
            />
            {hiddenCount > 0 && index === MAX_THUMBNAIL_COUNT - 1 && (
              <View style={styles.badge}>
                <Text variant="buttonCompact">{`+${hiddenCount}`}</Text>
              </View>
            )}
          </Touchable>
        </View>
      ))}
    </View>
  );
}

function Thumbnail({
  url,
  fetchedAt,
}: { url: string } & Pick<PhotoGridProps, 'fetchedAt'>) {
  const attempt = `${url} ${fetchedAt}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();

  return failedAttempt === attempt ? (
    <Icon glyph={ImageOff} color="textSecondary" />
  ) : (
    <Image
      source={{ uri: url }}
      resizeMethod="resize"
      onError={() => setFailedAttempt(attempt)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  badge: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
