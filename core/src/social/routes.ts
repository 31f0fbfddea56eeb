import {idParamsSchema, type RouteTable} from '../api/route';
import {profileSchema} from './profile';

export const socialRoutes = {
  getProfile: {
    method: 'GET',
    path: '/users/:id',
    access: 'optional',
    summary: 'Returns a user’s public profile and Top 5',
    params: idParamsSchema,
    response: profileSchema,
  },
} as const satisfies RouteTable;
