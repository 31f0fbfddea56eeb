import {z} from 'zod';
import {idSchema} from '../validation/scalars';

/**
 * - `public`: the same response for every caller.
 * - `optional`: open to guests; a token personalizes the response.
 * - `session`: needs a token, with or without a profile.
 * - `user`: needs a token and a profile.
 * - `editor`: needs the editor role.
 */
export type Access = 'public' | 'optional' | 'session' | 'user' | 'editor';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: `/${string}`;
  access: Access;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request body is multipart, with one file in the field `file`. */
  upload?: true;
  /** Sent with an upload, as JSON in the multipart field `options`. */
  options?: z.ZodType;
  response: z.ZodType;
  /** Set when the response is a file. The app's client returns it as text. */
  responseContentType?: string;
}

export type RouteTable = Record<string, Route>;

export const idParamsSchema = z.object({id: idSchema});

export const userIdParamsSchema = z.object({userId: idSchema});

export const emptyResponseSchema = z.object({});

export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
});
