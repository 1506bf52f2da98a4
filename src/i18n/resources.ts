import attachments from './locales/en/attachments.json';
import auth from './locales/en/auth.json';
import common from './locales/en/common.json';
import dashboard from './locales/en/dashboard.json';
import errors from './locales/en/errors.json';
import exceptions from './locales/en/exceptions.json';
import jobs from './locales/en/jobs.json';
import messages from './locales/en/messages.json';
import navigation from './locales/en/navigation.json';
import notifications from './locales/en/notifications.json';
import people from './locales/en/people.json';
import record from './locales/en/record.json';
import roster from './locales/en/roster.json';
import route from './locales/en/route.json';
import schedule from './locales/en/schedule.json';
import settings from './locales/en/settings.json';
import sync from './locales/en/sync.json';
import timesheets from './locales/en/timesheets.json';
import visit from './locales/en/visit.json';

export const englishResources = {
  attachments,
  auth,
  common,
  dashboard,
  errors,
  exceptions,
  jobs,
  messages,
  navigation,
  notifications,
  people,
  record,
  roster,
  route,
  schedule,
  settings,
  sync,
  timesheets,
  visit,
};
