import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';

import { Row } from '../cards/Row';
import { Icon } from '../text/Icon';

export interface CheckboxRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
}

export function CheckboxRow({
  value,
  onChange,
  ...rowProps
}: CheckboxRowProps) {
  return (
    <Row
      {...rowProps}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      leading={
        <Icon
          glyph={value ? SquareCheck : Square}
          color={value ? 'success' : 'textSecondary'}
          size={24}
        />
      }
    />
  );
}
