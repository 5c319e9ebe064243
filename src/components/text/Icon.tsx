import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from '../../themes/colors';
import { sizes } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** A decorative icon. The text or control beside it carries the accessible name. */
export function Icon({
  glyph: Glyph,
  color = 'text',
  size = sizes.icon,
  isFilled = false,
}: IconProps) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}
