import { useState, type ReactElement } from 'react';
import { IconButton } from './IconButton';
import { MenuSheet, type MenuItem } from './MenuSheet';

interface MenuButtonProps {
  /** Read by screen readers, for the button and for the menu. */
  label: string;
  items: MenuItem[];
}

/** The "…" button and the menu that it opens. */
export function MenuButton({ label, items }: MenuButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          label={label}
          items={items}
          onClosed={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
