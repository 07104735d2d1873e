import approvals from './approvals.json';
import attendance from './attendance.json';
import calendar from './calendar.json';
import common from './common.json';
import documents from './documents.json';
import errors from './errors.json';
import files from './files.json';
import holidays from './holidays.json';
import home from './home.json';
import joinRequests from './joinRequests.json';
import laws from './laws.json';
import meetings from './meetings.json';
import menu from './menu.json';
import notifications from './notifications.json';
import organisations from './organisations.json';
import pin from './pin.json';
import queue from './queue.json';
import reports from './reports.json';
import roles from './roles.json';
import rooms from './rooms.json';
import settings from './settings.json';
import signIn from './signIn.json';
import summary from './summary.json';
import tabs from './tabs.json';

export default {
  approvals,
  attendance,
  calendar,
  common,
  documents,
  errors,
  files,
  holidays,
  home,
  joinRequests,
  laws,
  meetings,
  menu,
  notifications,
  organisations,
  pin,
  queue,
  reports,
  roles,
  rooms,
  settings,
  signIn,
  summary,
  tabs,
};
