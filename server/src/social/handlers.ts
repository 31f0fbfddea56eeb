import type {socialRoutes} from '@bambalina/core/social/routes';
import type {ServerContext} from '../context';
import type {Handlers} from '../http/handler';
import {getProfile} from './profiles';

export function createSocialHandlers(
  context: ServerContext,
): Handlers<typeof socialRoutes> {
  return {
    getProfile: ({user, params}) => getProfile(context, user, params.id),
  };
}
