import type { z } from 'zod';

/** Returns undefined when `text` is null, is not JSON or does not match `schema`. */
export function parseJson<T>(text: string | null, schema: z.ZodType<T>): T | undefined {
  if (text === null) return undefined;
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
