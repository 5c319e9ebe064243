import { useWindowDimensions } from 'react-native';

/** Beyond 200 %, a screen's fixed header and buttons would leave no height for its content. */
export const MAX_FONT_SCALE = 2;

/** A title is large already, and its words would break at any letter. */
export const MAX_TITLE_SCALE = 1.5;

const LARGE_FONT_SCALE = 1.5;

/** True when the phone's text size needs the width that decoration otherwise takes. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
