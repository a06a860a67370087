const APP_LINK_PREFIX = 'hereabouts://';
const SPOT_PATH = /^s\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/;

export function buildSpotLink(spotId: string): string {
  return `${APP_LINK_PREFIX}s/${spotId}`;
}

/** Returns the spot id of an app link or of a share link on `origin`, else null. */
export function parseSpotLink(url: string, origin: string): string | null {
  const lowerCaseUrl = url.toLowerCase();
  const prefix = [APP_LINK_PREFIX, `${origin.toLowerCase()}/`].find(candidate =>
    lowerCaseUrl.startsWith(candidate),
  );
  if (!prefix) {
    return null;
  }
  return SPOT_PATH.exec(lowerCaseUrl.slice(prefix.length))?.[1] ?? null;
}
