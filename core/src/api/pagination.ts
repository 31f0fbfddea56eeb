import {z} from 'zod';

const DEFAULT_PAGE_SIZE = 30;

/** The limit of the lists that the app downloads whole. */
export const MAX_BULK_PAGE_SIZE = 2000;

function createPageQuerySchema(maxPageSize: number) {
  return z.object({
    cursor: z.string().max(2000).optional(),
    limit: z.coerce
      .number<number>()
      .int()
      .min(1)
      .max(maxPageSize)
      .default(DEFAULT_PAGE_SIZE),
  });
}

export const pageQuerySchema = createPageQuerySchema(100);
export const bulkPageQuerySchema = createPageQuerySchema(MAX_BULK_PAGE_SIZE);

export type PageQuery = z.output<typeof pageQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
