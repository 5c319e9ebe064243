import type { Appearance } from '../themes/theme';

export interface SystemAppearance {
  /** Makes the keyboard, pickers and share sheet follow the choice made in the app. */
  setColorScheme(appearance: Appearance): void;
}
