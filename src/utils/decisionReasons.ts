import type { TFunction } from 'i18next';
import { moderation } from '@/i18n/locales/en/moderation';

const ENGLISH_PRESETS = moderation.presets;
const PRESET_NAMES = Object.keys(ENGLISH_PRESETS) as (keyof typeof ENGLISH_PRESETS)[];

/** A preset reason is stored in English, whichever language the moderator uses. */
export function serializeDecisionReason(t: TFunction, reason: string): string {
  const name = PRESET_NAMES.find(presetName => t(`moderation.presets.${presetName}`) === reason);
  return name ? ENGLISH_PRESETS[name] : reason;
}

/** Translates a stored preset reason. A reason that the moderator wrote is returned unchanged. */
export function formatDecisionReason(t: TFunction, reason: string | null): string | null {
  const name = PRESET_NAMES.find(presetName => ENGLISH_PRESETS[presetName] === reason);
  return name ? t(`moderation.presets.${name}`) : reason;
}
