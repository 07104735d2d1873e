import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { AppContext, MemberContext, UserContext } from '../context.ts';
import { AppError } from '../errors.ts';
import { authenticateSession } from '../modules/accounts/authenticateSession.ts';
import { createMemberContext } from '../modules/organisations/memberContext.ts';
import type { Role } from '../modules/organisations/tables.ts';
import { idSchema } from '../schemas.ts';
import type { ConsumeRequest } from './rateLimit.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route answers without a session. */
    isPublic?: boolean;
    /** The roles that may call an `:orgId` route. Default: every active member. */
    roles?: readonly Role[];
  }
  interface FastifyRequest {
    context: AppContext | UserContext | MemberContext;
    sessionId: string;
  }
}

export function getUserContext({ context, routeOptions }: FastifyRequest): UserContext {
  if (!('userId' in context))
    throw new Error(`Route ${routeOptions.url} is public and has no user`);
  return context;
}

export function getMemberContext({ context, routeOptions }: FastifyRequest): MemberContext {
  if (!('orgId' in context)) throw new Error(`Route ${routeOptions.url} has no :orgId parameter`);
  return context;
}

/**
 * Requires a session on every route that does not set `isPublic`, and an active membership on
 * every route with an `:orgId` parameter. Both are checked before the body is read.
 */
export function registerAuthentication(
  app: FastifyInstance,
  context: AppContext,
  consumeRequest: ConsumeRequest,
): void {
  app.decorateRequest('context');
  app.decorateRequest('sessionId', '');

  app.addHook('onRequest', async request => {
    const { isPublic, roles } = request.routeOptions.config;
    request.context = context;
    if (isPublic) return;

    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const { orgId } = request.params as { orgId?: string };
    const session = await authenticateSession(context, token, idSchema.safeParse(orgId).data);
    await consumeRequest(session.userId);
    request.sessionId = session.id;

    if (orgId === undefined) {
      request.context = { ...context, userId: session.userId };
      return;
    }
    if (!session.membership) throw new AppError('NOT_FOUND');
    if (roles && !roles.includes(session.membership.role)) throw new AppError('FORBIDDEN');
    request.context = createMemberContext(context, session.membership);
  });
}
