import { Appearance } from 'react-native';

import type { SystemAppearance } from '../appearance';

export const nativeAppearance: SystemAppearance = {
  setColorScheme: appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    ),
};
