/** A looping player without controls that fills its parent. Muted playback leaves other apps' audio running. */
export interface VideoPlayerProps {
  uri: string;
  isPaused: boolean;
  isMuted: boolean;
  resizeMode: 'contain' | 'cover';
  /** Called when the first frame is on screen. */
  onReady?(): void;
  onError?(): void;
}

/** An inline picker for one calendar day in the device's time zone. */
export interface DatePickerProps {
  date: Date;
  maximumDate: Date;
  colorScheme: 'light' | 'dark';
  onChange(date: Date): void;
}
