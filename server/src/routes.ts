import { accountRoutes } from './modules/accounts/routes.ts';
import { approvalRoutes } from './modules/approvals/routes.ts';
import { documentRoutes } from './modules/documents/routes.ts';
import { fileRoutes } from './modules/files/routes.ts';
import { homeRoutes } from './modules/home/routes.ts';
import { ocrRoutes } from './modules/ocr/routes.ts';
import { organisationRoutes } from './modules/organisations/routes.ts';
import { systemRoutes } from './modules/system/routes.ts';

export const routePlugins = [
  systemRoutes,
  accountRoutes,
  organisationRoutes,
  homeRoutes,
  fileRoutes,
  documentRoutes,
  approvalRoutes,
  ocrRoutes,
];
