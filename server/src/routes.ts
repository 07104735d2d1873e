import { accountRoutes } from './modules/accounts/routes.ts';
import { administrationRoutes } from './modules/administration/routes.ts';
import { appointmentRoutes } from './modules/appointments/routes.ts';
import { approvalRoutes } from './modules/approvals/routes.ts';
import { calendarRoutes } from './modules/calendar/routes.ts';
import { attendanceRoutes } from './modules/attendance/routes.ts';
import { conversationRoutes } from './modules/chat/conversationRoutes.ts';
import { messageRoutes } from './modules/chat/messageRoutes.ts';
import { documentRoutes } from './modules/documents/routes.ts';
import { fileRoutes } from './modules/files/routes.ts';
import { holidayRoutes } from './modules/holidays/routes.ts';
import { forwardingRoutes } from './modules/forwarding/routes.ts';
import { homeRoutes } from './modules/home/routes.ts';
import { notificationRoutes } from './modules/notifications/routes.ts';
import { roomRoutes } from './modules/meetings/roomRoutes.ts';
import { meetingRoutes } from './modules/meetings/routes.ts';
import { lawRoutes } from './modules/laws/routes.ts';
import { ocrRoutes } from './modules/ocr/routes.ts';
import { organisationRoutes } from './modules/organisations/routes.ts';
import { summaryRoutes } from './modules/summaries/routes.ts';
import { reportRoutes } from './modules/reports/routes.ts';
import { registerRoutes } from './modules/registers/routes.ts';
import { systemRoutes } from './modules/system/routes.ts';
import { signatureRoutes } from './modules/signatures/routes.ts';

export const routePlugins = [
  systemRoutes,
  accountRoutes,
  organisationRoutes,
  homeRoutes,
  notificationRoutes,
  fileRoutes,
  documentRoutes,
  approvalRoutes,
  roomRoutes,
  meetingRoutes,
  calendarRoutes,
  summaryRoutes,
  attendanceRoutes,
  holidayRoutes,
  reportRoutes,
  lawRoutes,
  administrationRoutes,
  appointmentRoutes,
  forwardingRoutes,
  registerRoutes,
  signatureRoutes,
  conversationRoutes,
  messageRoutes,
  ocrRoutes,
];
