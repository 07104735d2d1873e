import admin from './admin.json';
import appointments from './appointments.json';
import approvals from './approvals.json';
import attendance from './attendance.json';
import calendar from './calendar.json';
import chat from './chat.json';
import common from './common.json';
import documents from './documents.json';
import errors from './errors.json';
import files from './files.json';
import forwarding from './forwarding.json';
import holidays from './holidays.json';
import home from './home.json';
import joinRequests from './joinRequests.json';
import laws from './laws.json';
import meetings from './meetings.json';
import members from './members.json';
import menu from './menu.json';
import notifications from './notifications.json';
import organisations from './organisations.json';
import pin from './pin.json';
import queue from './queue.json';
import registers from './registers.json';
import reports from './reports.json';
import roles from './roles.json';
import rooms from './rooms.json';
import routing from './routing.json';
import scan from './scan.json';
import settings from './settings.json';
import signIn from './signIn.json';
import signing from './signing.json';
import summary from './summary.json';
import tabs from './tabs.json';
import units from './units.json';

export default {
  admin,
  appointments,
  approvals,
  attendance,
  calendar,
  chat,
  common,
  documents,
  errors,
  files,
  forwarding,
  holidays,
  home,
  joinRequests,
  laws,
  meetings,
  members,
  menu,
  notifications,
  organisations,
  pin,
  queue,
  registers,
  reports,
  roles,
  rooms,
  routing,
  scan,
  settings,
  signIn,
  signing,
  summary,
  tabs,
  units,
};
