import {z} from 'zod';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

export const dateOrderSchema = z.enum(DATE_ORDERS);

/** A cell such as 03/04/2027, with the date that it is in each order. */
export const ambiguousDateSchema = z.object({
  text: z.string(),
  dates: z.record(dateOrderSchema, z.string()),
});

export type AmbiguousDate = z.output<typeof ambiguousDateSchema>;
