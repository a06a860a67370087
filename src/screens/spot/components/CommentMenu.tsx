import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import {
  deleteComment,
  removeCommentFromCache,
  type Comment,
} from '../../../api/comments';
import { removeReportedComment } from '../../../api/reports';
import { useUserId } from '../../../auth/AuthContext';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { MenuButton } from '../../../components/MenuButton';
import type { MenuItem } from '../../../components/MenuSheet';
import { useSafetyMenu } from '../../safety/hooks/useSafetyMenu';
import { useSpotNavigation } from '../hooks/useSpotNavigation';

interface CommentMenuProps {
  comment: Comment;
  spotAuthorId: string;
}

export function CommentMenu({
  comment,
  spotAuthorId,
}: CommentMenuProps): ReactElement {
  const queryClient = useQueryClient();
  const viewerId = useUserId();
  const { openProfile } = useSpotNavigation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const safetyMenu = useSafetyMenu({
    subject: {
      type: 'comment',
      id: comment.id,
      userId: comment.authorId,
      userHandle: comment.authorHandle,
    },
    hideSubject: () => removeReportedComment(queryClient, comment),
  });

  const items: MenuItem[] = [
    {
      icon: 'account-outline',
      label: 'View profile',
      onPress: () => openProfile(comment.authorId),
    },
    ...safetyMenu.items,
  ];
  if (viewerId === comment.authorId || viewerId === spotAuthorId) {
    items.push({
      icon: 'trash-can-outline',
      label: 'Delete comment',
      isDestructive: true,
      onPress: () => setIsConfirmingDeletion(true),
    });
  }

  // Removing the comment unmounts this menu, so it waits until the dialog has closed.
  function finishDeletion(isDeleted: boolean): void {
    setIsConfirmingDeletion(false);
    if (isDeleted) {
      removeCommentFromCache(queryClient, comment);
    }
  }

  return (
    <>
      <MenuButton
        label={`Options for the comment by @${comment.authorHandle}`}
        items={items}
      />
      {safetyMenu.modal}
      {isConfirmingDeletion && (
        <ConfirmDialog
          title="Delete this comment?"
          description="You can't undo this."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteComment(comment.id)}
          onClosed={finishDeletion}
        />
      )}
    </>
  );
}
