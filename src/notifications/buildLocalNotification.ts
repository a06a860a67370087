import type { Notification } from '../api/notifications';
import type { LocalNotification } from '../device/system';
import { buildSpotLink } from '../utils/links';

export function buildLocalNotification({
  id,
  actorHandle,
  commentText,
  spotId,
}: Notification): LocalNotification {
  return {
    id,
    title: `@${actorHandle}`,
    body:
      commentText === null ? 'Liked your spot.' : `Commented: ${commentText}`,
    url: buildSpotLink(spotId),
  };
}
