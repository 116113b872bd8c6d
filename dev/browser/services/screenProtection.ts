import type { ScreenProtection } from '@/services/screenProtection';

const blockingKeys = new Set<string>();

function updateScreenshotAttribute(): void {
  document.body.toggleAttribute('data-screenshots-blocked', blockingKeys.size > 0);
}

/** A browser cannot block screenshots. The state is exposed as attributes of `body` for tests. */
export const screenProtection: ScreenProtection = {
  async blockScreenshots(key) {
    blockingKeys.add(key);
    updateScreenshotAttribute();
  },
  async allowScreenshots(key) {
    blockingKeys.delete(key);
    updateScreenshotAttribute();
  },
  async setHiddenInAppSwitcher(isHidden) {
    document.body.toggleAttribute('data-hidden-in-app-switcher', isHidden);
  },
};
