import type { ParseKeys } from 'i18next';
import type {} from '@/i18n/i18next';
import type { DriverAction } from '../../browser/screenDriver';

/** The translation key of the text that a control's name starts with, or a pattern for the name. */
export type ControlName = ParseKeys | RegExp;

/** A control to tap, a field to fill in, or an action of the screen driver. */
export type ViewStep =
  | { role: 'button' | 'radio' | 'switch'; name: ControlName }
  | { label: ParseKeys; text: string }
  | { action: DriverAction };

/** A name alone is that of a button. */
export type StepDefinition = ViewStep | ControlName;

export function toViewStep(step: StepDefinition): ViewStep {
  return typeof step === 'string' || step instanceof RegExp ? { role: 'button', name: step } : step;
}

/** Matches the names that start with the words of `template`, whatever its placeholders hold. */
export function createNamePattern(template: string): RegExp {
  const fragments = template
    .split(/{{.*?}}/)
    .map(text => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'));
  // Accessible names normalise no-break spaces, and can start with direction marks.
  const source = fragments.join('.+').replace(/\s/g, '\\s');
  return new RegExp(`^\\p{Cf}*${source}(?!\\p{Ll})`, 'u');
}
