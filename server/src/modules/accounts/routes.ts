import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { getUserContext } from '../../plugins/authentication.ts';
import { emptySchema, idSchema } from '../../schemas.ts';
import { getAccount, updateProfile } from './profile.ts';
import { requestCode } from './requestCode.ts';
import {
  accountSchema,
  codeRequestSchema,
  codeVerificationSchema,
  deviceSessionSchema,
  profileUpdateSchema,
  userSchema,
} from './schemas.ts';
import { listSessions, revokeSession } from './sessions.ts';
import { verifyCode } from './verifyCode.ts';

export const accountRoutes: FastifyPluginAsyncZod = async app => {
  app.post(
    '/auth/request',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Send a one-time code to a phone number or an email address',
        body: codeRequestSchema,
        response: { 200: z.object({ id: z.uuid() }) },
      },
    },
    request => requestCode(request.context, request.body, request.ip),
  );

  app.post(
    '/auth/verify',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Exchange a one-time code for a session token',
        body: codeVerificationSchema,
        response: { 200: z.object({ token: z.string(), user: userSchema }) },
      },
    },
    request => verifyCode(request.context, request.body),
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'Revoke the current session', response: { 200: emptySchema } } },
    async request => {
      await revokeSession(getUserContext(request), request.sessionId);
      return {};
    },
  );

  app.get(
    '/me',
    { schema: { summary: 'Get the user and their memberships', response: { 200: accountSchema } } },
    request => getAccount(getUserContext(request)),
  );

  app.put(
    '/me',
    {
      schema: {
        summary: 'Update the profile',
        body: profileUpdateSchema,
        response: { 200: userSchema },
      },
    },
    request => updateProfile(getUserContext(request), request.body),
  );

  app.get(
    '/me/sessions',
    {
      schema: {
        summary: 'List signed-in devices',
        response: { 200: z.array(deviceSessionSchema) },
      },
    },
    request => listSessions(getUserContext(request), request.sessionId),
  );

  app.delete(
    '/me/sessions/:sessionId',
    {
      schema: {
        summary: 'Sign a device out',
        params: z.object({ sessionId: idSchema }),
        response: { 200: emptySchema },
      },
    },
    async request => {
      await revokeSession(getUserContext(request), request.params.sessionId);
      return {};
    },
  );
};
