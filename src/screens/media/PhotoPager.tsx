import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { IconButton } from '../../components/buttons/IconButton';
import { ActionBar } from '../../components/layout/ActionBar';
import { StackHeader } from '../../components/layout/StackHeader';
import { Text } from '../../components/text/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Media } from '../../services/api/attendance-api';
import { spacing } from '../../themes/metrics';
import { PhotoPage } from './PhotoPage';
import type { Size } from './usePhotoZoom';

interface PhotoPagerProps {
  photos: Media[];
  initialId: string;
  onRenewUrls: () => PromiseLike<unknown>;
}

/** Pages by swipe and zooms by pinch or double tap; each gesture has a button too. */
export function PhotoPager({
  photos,
  initialId,
  onRenewUrls,
}: PhotoPagerProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<Media>>(null);
  const [size, setSize] = useState<Size>();
  const [currentId, setCurrentId] = useState(initialId);
  const [zoomedId, setZoomedId] = useState<string>();
  const currentIndex = Math.max(
    photos.findIndex(({ id }) => id === currentId),
    0,
  );
  const currentPhoto = photos[currentIndex];
  const isZoomed = zoomedId === currentPhoto?.id;
  const describePosition = (index: number) =>
    t('media.photo', { number: index + 1, total: photos.length });
  useAnnouncement(describePosition(currentIndex));

  function showPhoto(index: number) {
    setZoomedId(undefined);
    listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });
  }

  return (
    <>
      <StackHeader
        title={describePosition(currentIndex)}
        actions={
          <IconButton
            icon={isZoomed ? ZoomOut : ZoomIn}
            accessibilityLabel={t(
              isZoomed ? 'media.photos.zoomOut' : 'media.photos.zoomIn',
            )}
            onPress={() => setZoomedId(isZoomed ? undefined : currentPhoto?.id)}
          />
        }
      />
      <View
        testID="photo-area"
        onLayout={event => setSize(event.nativeEvent.layout)}
        style={styles.photoArea}
      >
        {size && size.width > 0 && (
          <FlatList
            // The page offsets depend on the width, which a rotation changes.
            key={size.width}
            ref={listRef}
            data={photos}
            horizontal
            pagingEnabled
            scrollEnabled={!isZoomed}
            showsHorizontalScrollIndicator={false}
            initialScrollIndex={currentIndex}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_photos, index) => ({
              index,
              length: size.width,
              offset: index * size.width,
            })}
            onScroll={({ nativeEvent: { contentOffset } }) => {
              const photo = photos[Math.round(contentOffset.x / size.width)];
              setCurrentId(photo?.id ?? currentId);
            }}
            renderItem={({ item, index }) => (
              <PhotoPage
                // A renewed URL gets a new attempt.
                key={item.url}
                url={item.url}
                label={item.title ?? describePosition(index)}
                size={size}
                isZoomed={item.id === zoomedId}
                onZoomChange={isZoomedNow =>
                  setZoomedId(isZoomedNow ? item.id : undefined)
                }
                onRenewUrl={onRenewUrls}
              />
            )}
          />
        )}
      </View>
      <ActionBar>
        <View style={styles.controls}>
          <IconButton
            icon={ChevronLeft}
            accessibilityLabel={t('media.photos.previous')}
            isDisabled={currentIndex === 0}
            onPress={() => showPhoto(currentIndex - 1)}
          />
          <Text variant="caption" numberOfLines={2} style={styles.caption}>
            {currentPhoto?.title}
          </Text>
          <IconButton
            icon={ChevronRight}
            accessibilityLabel={t('media.photos.next')}
            isDisabled={currentIndex === photos.length - 1}
            onPress={() => showPhoto(currentIndex + 1)}
          />
        </View>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  photoArea: { flex: 1, overflow: 'hidden' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  caption: { flex: 1, textAlign: 'center' },
});
