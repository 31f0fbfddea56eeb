import {createHmac} from 'node:crypto';
import type {Settings} from './settings';

export function computeHmac(
  {AUTH_SECRET}: Settings,
  ...parts: string[]
): string {
  return createHmac('sha256', AUTH_SECRET)
    .update(JSON.stringify(parts))
    .digest('base64url');
}
