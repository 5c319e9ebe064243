import { type ReactNode, useState } from 'react';

import { MenuRow } from '../cards/MenuRow';
import { RowGroup } from '../cards/RowGroup';
import type { IconGlyph } from '../text/Icon';
import { BottomSheet } from './BottomSheet';
import { useSheetPresence } from './useSheetPresence';

export interface MenuItem {
  icon: IconGlyph;
  label: string;
  value?: string;
  isDestructive?: boolean;
  /** Runs once the sheet is gone, because iOS presents nothing from a closing modal. */
  onSelect: () => void;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClosed: (selectedItem: MenuItem | undefined) => void;
  /** Shown above the items. */
  children?: ReactNode;
}

/** A list of actions. Mount it to open it, and unmount it in `onClosed`. */
export function MenuSheet({
  title,
  items,
  onClosed,
  children,
}: MenuSheetProps) {
  const [selectedItem, setSelectedItem] = useState<MenuItem>();
  const { close, ...presenceProps } = useSheetPresence(() => {
    onClosed(selectedItem);
    selectedItem?.onSelect();
  });

  return (
    <BottomSheet {...presenceProps} title={title} onClose={close}>
      {children}
      <RowGroup>
        {items.map(item => (
          <MenuRow
            key={item.label}
            variant={item.isDestructive ? 'danger' : 'action'}
            icon={item.icon}
            label={item.label}
            value={item.value}
            onPress={() => {
              setSelectedItem(item);
              close();
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
