import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getMemberContext } from '../../plugins/authentication.ts';
import { orgParamsSchema } from '../../schemas.ts';
import { getHome } from './getHome.ts';
import { homeSchema } from './schemas.ts';

export const homeRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/orgs/:orgId/home',
    {
      schema: {
        summary: 'Get everything that Home shows',
        params: orgParamsSchema,
        response: { 200: homeSchema },
      },
    },
    request => getHome(getMemberContext(request)),
  );
};
