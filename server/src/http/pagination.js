import { z } from '@hono/zod-openapi';

export const PAGE_SIZE = 100;

export const pageQuerySchema = z.object({ offset: z.coerce.number().int().min(0).max(1_000_000).default(0) });

/**
 * @template Row
 * @param {number} offset
 * @param {(page: { limit: number, offset: number }) => Promise<Row[]>} listRows
 * @returns {Promise<{ rows: Row[], nextOffset: number | null }>}
 */
export async function fetchPage(offset, listRows) {
  const rows = await listRows({ limit: PAGE_SIZE + 1, offset });
  return { rows: rows.slice(0, PAGE_SIZE), nextOffset: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null };
}
