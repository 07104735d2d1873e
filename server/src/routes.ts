import { accountRoutes } from './modules/accounts/routes.ts';
import { administrationRoutes } from './modules/administration/routes.ts';
import { appointmentRoutes } from './modules/appointments/routes.ts';
import { approvalRoutes } from './modules/approvals/routes.ts';
import { documentRoutes } from './modules/documents/routes.ts';
import { fileRoutes } from './modules/files/routes.ts';
import { forwardingRoutes } from './modules/forwarding/routes.ts';
import { homeRoutes } from './modules/home/routes.ts';
import { organisationRoutes } from './modules/organisations/routes.ts';
import { registerRoutes } from './modules/registers/routes.ts';
import { systemRoutes } from './modules/system/routes.ts';

export const routePlugins = [
  systemRoutes,
  accountRoutes,
  organisationRoutes,
  homeRoutes,
  fileRoutes,
  documentRoutes,
  approvalRoutes,
  administrationRoutes,
  appointmentRoutes,
  forwardingRoutes,
  registerRoutes,
];
