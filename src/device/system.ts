export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkService {
  /** Calls `listener` with the current state and on each change. An unknown state counts as online. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface ShareService {
  /** Opens the system share sheet. Resolves when it closes, also without sharing. */
  shareUrl(url: string): Promise<void>;
}

export interface LocalNotification {
  id: string;
  /** `title` and `body` are displayed as plain text. */
  title: string;
  body: string;
  /** The app link that a tap opens. */
  url: string;
}

export interface LocalNotificationService {
  display(notification: LocalNotification): Promise<void>;
  cancelAll(): Promise<void>;
}

/** URLs that open the app: deep links, share links and taps on local notifications. */
export interface LinkService {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): () => void;
}

export type SocialProvider = 'apple' | 'google';

export interface SocialCredential {
  provider: SocialProvider;
  idToken: string;
  /** Apple only: the value whose SHA-256 digest is the token's `nonce` claim. */
  nonce?: string;
  /** Apple only: the server exchanges it for the token that account deletion revokes. */
  authorizationCode?: string;
}

export interface SocialSignInService {
  /** The providers that this build is configured for. */
  providers: SocialProvider[];
  /** Resolves to null when the user cancels. */
  signIn(provider: SocialProvider): Promise<SocialCredential | null>;
}

export interface CrashReportingService {
  recordError(error: Error): void;
}
