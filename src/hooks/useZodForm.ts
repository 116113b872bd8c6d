import { toNestErrors } from '@hookform/resolvers';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { formatValidationIssue } from '@/utils/formatValidationIssue';

/**
 * Returns a form validated by `schema`, with translated errors. `zodResolver` cannot be used: zod
 * gives a schema's own technical `message` precedence over the error map of a parse call.
 */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: (values, _context, options) => {
      const result = schema.safeParse(values, { reportInput: true });
      if (result.success) {
        return { values: result.data, errors: {} };
      }
      const errorsByPath: Record<string, FieldError> = {};
      for (const issue of result.error.issues) {
        errorsByPath[issue.path.join('.') || 'form'] ??= {
          type: issue.code,
          message: formatValidationIssue(t, issue),
        };
      }
      return { values: {}, errors: toNestErrors(errorsByPath, options) };
    },
  });
}
