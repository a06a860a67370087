import type { NetworkService } from '../../src/device/system';
import { getSettings, subscribeToSettings } from '../settingsStore';

const SLOW_REQUEST_DELAY_MS = 3000;

export function isDisconnected(): boolean {
  return ['offline', 'unreachable'].includes(getSettings().network);
}

/**
 * Applies the `network` setting to XMLHttpRequest and WebSocket, which carry all of the app's calls.
 * `fetch` is left alone: only the stand-ins use it, for what is local on a phone.
 */
export function installNetworkConditions(): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    private sendTimer?: ReturnType<typeof setTimeout>;

    override abort(): void {
      clearTimeout(this.sendTimer);
      super.abort();
    }

    override send(body?: XMLHttpRequestBodyInit | null): void {
      const { network } = getSettings();
      const dispatchLater = (type: string, delayMs: number): void => {
        setTimeout(() => this.dispatchEvent(new ProgressEvent(type)), delayMs);
      };
      if (network === 'online') {
        super.send(body);
      } else if (network === 'slow') {
        this.sendTimer = setTimeout(
          () => super.send(body),
          SLOW_REQUEST_DELAY_MS,
        );
      } else if (isDisconnected()) {
        dispatchLater('error', 0);
      } else if (this.timeout > 0) {
        dispatchLater('timeout', this.timeout);
      }
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      const closeIfDisconnected = (): void => {
        if (isDisconnected()) {
          this.close();
        }
      };
      this.addEventListener('close', subscribeToSettings(closeIfDisconnected));
      closeIfDisconnected();
    }

    override send(data: Parameters<WebSocket['send']>[0]): void {
      if (!isDisconnected()) {
        super.send(data);
      }
    }
  };
}

export const network: NetworkService = {
  subscribe(listener) {
    let lastIsOnline: boolean | undefined;
    const reportChange = (): void => {
      const isOnline = getSettings().network !== 'offline';
      if (isOnline !== lastIsOnline) {
        lastIsOnline = isOnline;
        listener(isOnline);
      }
    };
    reportChange();
    return subscribeToSettings(reportChange);
  },
};
