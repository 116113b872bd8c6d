export interface ScreenProtection {
  /** Blocks screenshots and recordings until `allowScreenshots` is called for every `key`. */
  blockScreenshots(key: string): Promise<void>;
  allowScreenshots(key: string): Promise<void>;
  /** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
  setHiddenInAppSwitcher(isHidden: boolean): Promise<void>;
}
