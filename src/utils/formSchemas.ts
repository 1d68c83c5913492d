import { z } from 'zod';

import { FORBIDDEN_TEXT_PATTERN } from '@domain/limits';

/** Trimmed text. It is required when `requiredMessage` is given. */
export function createTextSchema(maxLength: number, requiredMessage?: string): z.ZodString {
  const schema = z
    .string()
    .trim()
    .max(maxLength, { error: () => `Keep this to ${maxLength.toLocaleString('en')} characters or fewer.` })
    .refine(
      (text) => !FORBIDDEN_TEXT_PATTERN.test(text),
      'This has a hidden character. Type it again instead of pasting.',
    );
  return requiredMessage ? schema.min(1, requiredMessage) : schema;
}
