import type {Access} from '@bambalina/core/api/route';
import {MINUTE_MS} from '@bambalina/core/time/durations';
import {normalizeIP} from '@fastify/rate-limit';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {FifoMap} from 'toad-cache';
import {findSession, hashToken, type Session} from '../accounts/sessions';
import type {ServerContext} from '../context';
import {commonErrors} from './errors';
import {createRequestCounter, TRACKED_CALLER_COUNT} from './requestRate';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    session: Session | null;
  }
}

/** IPv6 addresses of one subnet count as one client. */
export function getClientIp(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

export function isCacheable({
  access,
  method,
}: {
  access: Access;
  method: string;
}): boolean {
  return access === 'public' && method === 'GET';
}

function assertAccess(access: Access, session: Session | null): void {
  if (access === 'public' || access === 'optional') {
    return;
  }
  if (!session) {
    throw commonErrors.unauthorized();
  }
  if (access !== 'session' && !session.user) {
    throw commonErrors.profileRequired();
  }
  if (access === 'editor' && session.user?.role !== 'editor') {
    throw commonErrors.editorRequired();
  }
}

/** Authenticates, rate-limits and authorizes every request before its body is read. */
export function registerAccessControl(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const {limits} = context;
  // Lets a public route count a request against its account without a query.
  // It never grants access, and entries expire so that a revoked token cannot
  // keep using up the account's rate.
  const accountIdsByTokenHash = new FifoMap<string>(
    TRACKED_CALLER_COUNT,
    MINUTE_MS,
  );
  const countRequest = createRequestCounter();

  /** Sets `request.session` if the route needs it, and returns the account's id. */
  async function identifyCaller(
    request: FastifyRequest,
    token: string,
    access: Access,
  ): Promise<string | undefined> {
    const tokenHash = hashToken(token);
    const knownAccountId = accountIdsByTokenHash.get(tokenHash);
    if (access === 'public' && knownAccountId) {
      return knownAccountId;
    }
    request.session = await findSession(context, tokenHash);
    if (request.session) {
      accountIdsByTokenHash.set(tokenHash, request.session.accountId);
    }
    return request.session?.accountId;
  }

  app.decorateRequest('session', null);
  app.addHook('onRequest', async (request, reply) => {
    // A route that declares no access level is closed to all but editors.
    const access = request.is404
      ? 'public'
      : (request.routeOptions.config.access ?? 'editor');
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    const accountId = token && (await identifyCaller(request, token, access));
    if (accountId) {
      countRequest(accountId, limits.userRequestsPerMinute);
    } else {
      countRequest(getClientIp(request), limits.guestRequestsPerMinute);
    }
    // An optional route refuses a dead token too, so that the app learns of it.
    assertAccess(
      token && access === 'optional' ? 'session' : access,
      request.session,
    );
    reply.header(
      'cache-control',
      isCacheable({access, method: request.method}) ? 'no-cache' : 'no-store',
    );
  });
}
