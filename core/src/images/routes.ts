import {z} from 'zod';
import {currentUserSchema} from '../accounts/user';
import type {RouteTable} from '../api/route';
import {IMAGE_SIZES} from './imageUrl';

export const imageIdSchema = z.string().regex(/^[0-9a-f]{32}$/);

export const imageRoutes = {
  getImage: {
    method: 'GET',
    path: '/images/:id',
    access: 'public',
    summary: 'Returns a poster or an avatar',
    params: z.object({id: imageIdSchema}),
    query: z.object({size: z.enum(IMAGE_SIZES).default('full')}),
    response: z.string(),
    responseContentType: 'image/jpeg',
  },
  uploadImage: {
    method: 'POST',
    path: '/editor/images',
    access: 'editor',
    summary: 'Stores a poster, for a day unless a production refers to it',
    upload: true,
    response: z.object({imageId: z.string(), imageUrl: z.string()}),
  },
  setAvatar: {
    method: 'PUT',
    path: '/me/avatar',
    access: 'user',
    summary: 'Replaces the avatar',
    upload: true,
    response: currentUserSchema,
  },
  removeAvatar: {
    method: 'DELETE',
    path: '/me/avatar',
    access: 'user',
    summary: 'Removes the avatar',
    response: currentUserSchema,
  },
} as const satisfies RouteTable;
