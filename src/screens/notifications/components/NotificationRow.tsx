import { memo } from 'react';
import { Image, View } from 'react-native';
import type { Notification } from '../../../api/notifications';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useTheme } from '../../../styles/useTheme';
import { formatAge } from '../../../utils/format';
import { isolateDirection } from '../../../utils/text';

const EXCERPT_MAX_LENGTH = 70;

const BADGES = {
  like: { icon: 'thumb-up', classes: 'bg-photo', color: 'ink' },
  comment: { icon: 'comment', classes: 'bg-cluster', color: 'white' },
} as const;

interface NotificationRowProps {
  notification: Notification;
  isHighlighted: boolean;
  onPress(spotId: string): void;
}

/** Cuts by length, not by lines, so that the time after the text stays visible. */
function createExcerpt(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const ellipsis = characters.length > EXCERPT_MAX_LENGTH ? '…' : '';
  return characters.slice(0, EXCERPT_MAX_LENGTH).join('').trimEnd() + ellipsis;
}

export const NotificationRow = memo(function Row({
  notification,
  isHighlighted,
  onPress,
}: NotificationRowProps) {
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  const { actorHandle, commentText, createdAt } = notification;
  const badge = BADGES[notification.type];
  const action =
    commentText === null
      ? 'liked your spot.'
      : `commented: ${isolateDirection(createExcerpt(commentText))}`;
  const message = (
    <AppText style={hasLargeText ? tw`w-full` : tw`flex-1 min-w-0`}>
      <AppText weight="semibold">@{actorHandle}</AppText> {action}{' '}
      <AppText color="foreground-muted">
        {formatAge(createdAt, 'short').replace(/ /g, '\u00a0')}
      </AppText>
    </AppText>
  );

  return (
    <Touchable
      onPress={() => onPress(notification.spotId)}
      style={tw.style(
        'flex-row items-center gap-3 px-5 py-2.5',
        hasLargeText && 'flex-wrap',
        isHighlighted && 'bg-accent-surface',
      )}
    >
      {isHighlighted && (
        <View
          role="img"
          aria-label="New"
          style={tw.style(
            'absolute left-2 w-1.5 h-1.5 rounded-full bg-accent-foreground',
            hasLargeText && 'top-8',
          )}
        />
      )}
      {/* The ring outlines an avatar of initials, which has the colour of an unread row. */}
      <View style={tw`-m-0.5 p-0.5 rounded-full bg-surface`}>
        <Avatar
          photoUrl={notification.actorPhotoUrl}
          name={notification.actorDisplayName}
          size={44}
        />
        <View
          style={tw.style(
            'absolute -right-1 -bottom-1 w-6 h-6 items-center justify-center rounded-full border-2',
            isHighlighted ? 'border-accent-surface' : 'border-surface',
            badge.classes,
          )}
        >
          <Icon name={badge.icon} size={11} color={badge.color} />
        </View>
      </View>
      {!hasLargeText && message}
      <Image
        source={{ uri: notification.spotThumbUrl }}
        style={tw`w-12 h-12 rounded-xl bg-surface-secondary`}
      />
      {hasLargeText && message}
    </Touchable>
  );
});
