import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../themes/theme';
import { Icon, type IconGlyph } from '../text/Icon';
import { useHasLargeText } from '../text/large-text';
import { Text } from '../text/Text';
import { Row } from './Row';

type MenuRowVariant = 'navigation' | 'external' | 'action' | 'danger';

const trailingIcons: Partial<Record<MenuRowVariant, IconGlyph>> = {
  navigation: ChevronRight,
  external: ExternalLink,
};

interface MenuRowProps {
  label: string;
  onPress: () => void;
  icon?: IconGlyph;
  description?: string;
  /** The current setting or a count, shown at the end of the row, or below a large `label`. */
  value?: string;
  variant?: MenuRowVariant;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function MenuRow({
  icon,
  description,
  value,
  variant = 'navigation',
  isDisabled = false,
  isLoading = false,
  ...rowProps
}: MenuRowProps) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const isDanger = variant === 'danger';
  const trailingIcon = trailingIcons[variant];

  return (
    <Row
      {...rowProps}
      role={variant === 'external' ? 'link' : 'button'}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      description={hasLargeText ? (description ?? value) : description}
      labelColor={isDanger ? 'danger' : 'text'}
      leading={
        icon &&
        !hasLargeText && (
          <Icon glyph={icon} color={isDanger ? 'danger' : 'success'} />
        )
      }
      trailing={
        <>
          {value && !hasLargeText ? (
            <Text variant="caption" color="textSecondary" style={styles.value}>
              {value}
            </Text>
          ) : null}
          {isLoading ? (
            <ActivityIndicator aria-hidden color={colors.textSecondary} />
          ) : (
            trailingIcon && (
              <Icon glyph={trailingIcon} color="textSecondary" size={18} />
            )
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '40%', textAlign: 'right' },
});
