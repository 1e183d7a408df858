/** Files that another app opens in this one, or shares with it. */
export type IncomingFiles = {
  /** Reports the file that launched the app, if any, and each later one. Returns `unsubscribe`. */
  subscribe: (onFile: (uri: string) => void) => () => void;
  /** The only way to read a reported `uri`. The sender's own file is not changed. */
  copyFile: (uri: string, destinationUri: string) => Promise<void>;
};
