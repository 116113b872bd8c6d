import { MESSAGE_LIFETIME_HOURS, type MessageLifetimeHours } from '@carnation/contract';
import type { TFunction } from 'i18next';

export function getLifetimeOptions(t: TFunction): { value: MessageLifetimeHours; label: string }[] {
  return [null, ...MESSAGE_LIFETIME_HOURS].map(value => ({
    value,
    label: t(`chat.lifetime.options.hours${value ?? 0}`),
  }));
}
