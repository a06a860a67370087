import {
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useConfig } from '../config/ConfigContext';
import { useDevice } from '../device/DeviceContext';
import { createRequiredContext } from '../utils/createRequiredContext';
import { parseSpotLink } from '../utils/links';

interface SpotLink {
  pendingSpotId: string | null;
  clearPendingSpotId(): void;
}

const [SpotLinkContext, useSpotLink] =
  createRequiredContext<SpotLink>('SpotLinkContext');

export { useSpotLink };

/** Holds an incoming link until the navigator can open it, through sign-in if necessary. */
export function SpotLinkProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { apiBaseUrl } = useConfig();
  const { crashReporting, links } = useDevice();
  const [pendingSpotId, setPendingSpotId] = useState<string | null>(null);

  useEffect(() => {
    function receiveUrl(url: string | null): void {
      const spotId = url && parseSpotLink(url, apiBaseUrl);
      if (spotId) {
        setPendingSpotId(spotId);
      }
    }
    links.getInitialUrl().then(receiveUrl, crashReporting.recordError);
    return links.subscribe(receiveUrl);
  }, [apiBaseUrl, crashReporting, links]);

  const spotLink = useMemo(
    () => ({ pendingSpotId, clearPendingSpotId: () => setPendingSpotId(null) }),
    [pendingSpotId],
  );

  return <SpotLinkContext value={spotLink}>{children}</SpotLinkContext>;
}
