import { useEffect } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DEFAULT_ZOOM_SCALE = 2.5;
const MAX_ZOOM_SCALE = 5;
// A pinch that ends below this scale returns to the whole photo.
const MIN_ZOOM_SCALE = 1.1;

export interface Size {
  width: number;
  height: number;
}

export interface PhotoZoomOptions {
  size: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Keeps a page that is `length` long and enlarged by `scale` from leaving a gap at an edge. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const limit = (length * (scale - 1)) / 2;
  return clamp(offset, -limit, limit);
}

export function usePhotoZoom({
  size: { width, height },
  isZoomed,
  onZoomChange,
}: PhotoZoomOptions) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    } else if (scale.get() < MIN_ZOOM_SCALE) {
      scale.set(withTiming(DEFAULT_ZOOM_SCALE));
    }
  }, [isZoomed, scale, offsetX, offsetY]);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const newScale = clamp(scale.get() * scaleChange, 1, MAX_ZOOM_SCALE);
      const growth = newScale / scale.get() - 1;
      // The point between the fingers stays where it is.
      offsetX.set(x => x + (x - (focalX - width / 2)) * growth);
      offsetY.set(y => y + (y - (focalY - height / 2)) * growth);
      scale.set(newScale);
    },
    onDeactivate: () => {
      'worklet';
      const staysZoomed = scale.get() >= MIN_ZOOM_SCALE;
      if (!staysZoomed) {
        scale.set(withTiming(1));
      }
      scheduleOnRN(onZoomChange, staysZoomed);
    },
  });

  const pan = usePanGesture({
    enabled: isZoomed,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: ({ x, y }) => {
      'worklet';
      if (!isZoomed) {
        offsetX.set(withTiming((width / 2 - x) * (DEFAULT_ZOOM_SCALE - 1)));
        offsetY.set(withTiming((height / 2 - y) * (DEFAULT_ZOOM_SCALE - 1)));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    },
  });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return { gesture: useSimultaneousGestures(pinch, pan, doubleTap), zoomStyle };
}
