// `vite/client` is not used: its declarations for images conflict with the app's.
declare module '*?url' {
  const url: string;
  export default url;
}

declare module '*?worker&url' {
  const url: string;
  export default url;
}

/** Defined in vite.config.mts. */
declare const API_BASE_URL: string;
