import { useState, type ReactElement } from 'react';
import type { User } from '../../../api/users';
import { Button } from '../../../components/Button';
import { MenuSheet } from '../../../components/MenuSheet';
import { UserRow } from '../../../components/UserRow';
import { useSafetyMenu } from '../hooks/useSafetyMenu';

interface BlockedUserRowProps {
  user: User;
  onUnblock(): void;
}

/** A block hides the profile, so this row is the only way left to report the account. */
export function BlockedUserRow({
  user,
  onUnblock,
}: BlockedUserRowProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const safetyMenu = useSafetyMenu({
    subject: {
      type: 'user',
      id: user.id,
      userId: user.id,
      userHandle: user.handle,
      isUserBlocked: true,
    },
  });
  return (
    <>
      <UserRow
        user={user}
        onPress={() => setIsMenuOpen(true)}
        trailing={
          <Button
            label="Unblock"
            aria-label={`Unblock @${user.handle}`}
            variant="secondary"
            size="pill"
            onPress={onUnblock}
          />
        }
      />
      {isMenuOpen && (
        <MenuSheet
          label={`Options for @${user.handle}`}
          items={safetyMenu.items}
          onClosed={() => setIsMenuOpen(false)}
        />
      )}
      {safetyMenu.modal}
    </>
  );
}
