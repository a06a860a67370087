import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { removeSpotFromCache } from '../../../api/spotCache';
import { deleteSpot, type Spot } from '../../../api/spotDetail';
import { useUserId } from '../../../auth/AuthContext';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { MenuButton } from '../../../components/MenuButton';
import type { MenuItem } from '../../../components/MenuSheet';
import { useToast } from '../../../components/Toast';
import { useSafetyMenu } from '../../safety/hooks/useSafetyMenu';
import { useSpotNavigation } from '../hooks/useSpotNavigation';

interface SpotMenuProps {
  spot: Spot;
  onRemoved?(): void;
}

export function SpotMenu({ spot, onRemoved }: SpotMenuProps): ReactElement {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { openProfile, showOnMap } = useSpotNavigation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isOwnSpot = spot.authorId === useUserId();
  const safetyMenu = useSafetyMenu({
    subject: {
      type: 'spot',
      id: spot.id,
      userId: spot.authorId,
      userHandle: spot.authorHandle,
    },
    hideSubject: () => removeSpotFromCache(queryClient, spot.id),
    onHidden: onRemoved,
  });

  const items: MenuItem[] = [
    {
      icon: 'map-outline',
      label: 'Show on map',
      onPress: () => showOnMap(spot),
    },
    isOwnSpot
      ? {
          icon: 'trash-can-outline',
          label: 'Delete spot',
          isDestructive: true,
          onPress: () => setIsConfirmingDeletion(true),
        }
      : {
          icon: 'account-outline',
          label: 'View profile',
          onPress: () => openProfile(spot.authorId),
        },
    ...safetyMenu.items,
  ];

  // Removing the spot unmounts this menu, so it waits until the dialog has closed.
  function finishDeletion(isDeleted: boolean): void {
    setIsConfirmingDeletion(false);
    if (isDeleted) {
      removeSpotFromCache(queryClient, spot.id);
      showToast('Spot deleted');
      onRemoved?.();
    }
  }

  return (
    <>
      <MenuButton label="Spot options" items={items} />
      {safetyMenu.modal}
      {isConfirmingDeletion && (
        <ConfirmDialog
          title="Delete this spot?"
          description="Its pin, likes and comments go with it, and its link stops working. You can't undo this."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteSpot(spot.id)}
          onClosed={finishDeletion}
        />
      )}
    </>
  );
}
