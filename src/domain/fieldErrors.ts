import type { ZodType } from 'zod';

/** Returns the first message for each invalid top-level field of `value`, in the shape that formik expects. */
export function getFieldErrors(schema: ZodType, value: unknown): Record<string, string> {
  const errors: Record<string, string> = {};
  for (const issue of schema.safeParse(value).error?.issues ?? []) {
    errors[String(issue.path[0])] ??= issue.message;
  }
  return errors;
}

/** Returns the first message for a single field's `value`, or `undefined` when it is valid. */
export function getFieldError(schema: ZodType, value: unknown): string | undefined {
  return schema.safeParse(value).error?.issues[0]?.message;
}
