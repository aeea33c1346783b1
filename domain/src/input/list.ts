import { z } from 'zod';
import { limits } from '../limits';
import { idSchema } from './fields';

export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The cursor is the id of the last item of the page before. */
export const listQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(limits.pageSize).default(limits.defaultPageSize),
  cursor: idSchema.optional(),
});
export type ListQuery = z.infer<typeof listQuerySchema>;

export function listSchemaOf<Item>(item: z.ZodType<Item>): z.ZodType<List<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** Takes up to `limit + 1` rows: the extra one only tells that another page exists. */
export function toList<Item extends { id: string }>(rows: Item[], limit: number): List<Item> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}
