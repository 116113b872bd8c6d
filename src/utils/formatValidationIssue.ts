import type { TFunction } from 'i18next';
import type { z } from 'zod';

function formatLowerBound(t: TFunction, origin: string, limit: number): string {
  switch (origin) {
    case 'string':
      return limit === 1 ? t('validation.required') : t('validation.tooShort', { count: limit });
    case 'array':
      return t('validation.tooFew', { limit });
    case 'number':
      return t('validation.tooSmall', { limit });
    default:
      return t('validation.invalid');
  }
}

function formatUpperBound(t: TFunction, origin: string, limit: number): string {
  switch (origin) {
    case 'string':
      return t('validation.tooLong', { count: limit });
    case 'array':
      return t('validation.tooMany', { limit });
    case 'number':
      return t('validation.tooLarge', { limit });
    default:
      return t('validation.invalid');
  }
}

/** Translates `issue`. A custom issue selects the key `validation.<params.rule>`. */
export function formatValidationIssue(t: TFunction, issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case 'custom':
      return t(`validation.${issue.params?.rule}` as 'validation.invalid', {
        count: issue.params?.limit,
        limit: issue.params?.limit,
        defaultValue: t('validation.invalid'),
      });
    case 'too_small':
      return formatLowerBound(t, issue.origin, Number(issue.minimum));
    case 'too_big':
      return formatUpperBound(t, issue.origin, Number(issue.maximum));
    case 'invalid_value':
      return t('validation.choiceRequired');
    default:
      if ((issue.input ?? '') === '') {
        return t('validation.required');
      }
      return issue.code === 'invalid_format' && issue.format === 'url'
        ? t('validation.invalidUrl')
        : t('validation.invalid');
  }
}
