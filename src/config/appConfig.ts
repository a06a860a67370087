/** Values that differ between builds. The entry point passes them to `<App>`. */
export interface AppConfig {
  /** Origin of the server, without a trailing slash. Share links use the same origin. */
  apiBaseUrl: string;
}
