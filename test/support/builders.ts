export const OWN_USER_ID = '00000000-0000-4000-8000-00000000000a';
export const OTHER_USER_ID = '00000000-0000-4000-8000-00000000000b';
export const SPOT_ID = '00000000-0000-4000-8000-000000000001';
export const API_BASE_URL = 'https://hereabouts.example';

export function buildUser(overrides = {}) {
  return {
    id: OTHER_USER_ID,
    handle: 'birdlines',
    displayName: 'Theo Marsh',
    bio: '',
    photoUrl: null,
    spotCount: 0,
    followerCount: 0,
    followingCount: 0,
    createdAt: '2026-01-01T00:00:00Z',
    isFollowing: false,
    ...overrides,
  };
}

export function buildOwnUser(overrides = {}) {
  return buildUser({
    id: OWN_USER_ID,
    handle: 'trail_ana',
    displayName: 'Ana',
    email: 'ana@example.com',
    notifyEnabled: true,
    handleLockedUntil: null,
    ...overrides,
  });
}

export function buildSpot(overrides = {}) {
  return {
    id: SPOT_ID,
    authorId: OTHER_USER_ID,
    authorHandle: 'birdlines',
    authorDisplayName: 'Theo Marsh',
    authorPhotoUrl: null,
    mediaType: 'photo',
    mediaUrl: `${API_BASE_URL}/media/1/photo.jpg`,
    thumbUrl: `${API_BASE_URL}/media/1/thumb.jpg`,
    width: 1600,
    height: 1200,
    durationSec: null,
    caption: 'Breakfast in the treetops.',
    lat: 41.9211,
    lng: -87.63395,
    accuracyM: 6,
    geohash: 'dp3wmvb2k',
    placeLabel: 'Lincoln Park, Chicago',
    likeCount: 0,
    dislikeCount: 0,
    commentCount: 0,
    viewerReaction: null,
    status: 'live',
    shareUrl: `${API_BASE_URL}/s/${SPOT_ID}`,
    capturedAt: '2026-01-01T12:00:00Z',
    createdAt: '2026-01-01T12:00:00Z',
    ...overrides,
  };
}

export function buildComment(overrides = {}) {
  return {
    id: 'comment-1',
    spotId: SPOT_ID,
    authorId: OTHER_USER_ID,
    authorHandle: 'birdlines',
    authorDisplayName: 'Theo Marsh',
    authorPhotoUrl: null,
    text: 'That light!',
    createdAt: '2026-01-01T13:00:00Z',
    ...overrides,
  };
}

export function buildNotification(overrides = {}) {
  return {
    id: 'notification-1',
    recipientId: OWN_USER_ID,
    actorId: OTHER_USER_ID,
    actorHandle: 'birdlines',
    actorDisplayName: 'Theo Marsh',
    actorPhotoUrl: null,
    type: 'like',
    spotId: SPOT_ID,
    spotThumbUrl: buildSpot().thumbUrl,
    commentText: null,
    read: false,
    createdAt: '2026-01-01T13:00:00Z',
    ...overrides,
  };
}
