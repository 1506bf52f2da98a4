import type { z } from 'zod';

/** Returns undefined when `text` is absent, is not JSON or does not match `schema`. */
export function parseJson<Value>(
  text: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  if (!text) {
    return undefined;
  }
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}
