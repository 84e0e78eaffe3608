import about from './about.json';
import account from './account.json';
import activity from './activity.json';
import assistant from './assistant.json';
import billing from './billing.json';
import challenges from './challenges.json';
import chat from './chat.json';
import common from './common.json';
import credentials from './credentials.json';
import devotionals from './devotionals.json';
import disciplines from './disciplines.json';
import feed from './feed.json';
import friends from './friends.json';
import groups from './groups.json';
import habits from './habits.json';
import inbox from './inbox.json';
import journal from './journal.json';
import journalExport from './journalExport.json';
import journalPrompts from './journalPrompts.json';
import legal from './legal.json';
import library from './library.json';
import media from './media.json';
import more from './more.json';
import navigation from './navigation.json';
import nearby from './nearby.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import ownData from './ownData.json';
import prayer from './prayer.json';
import profiles from './profiles.json';
import readingPlans from './readingPlans.json';
import reminders from './reminders.json';
import reports from './reports.json';
import scripture from './scripture.json';
import settings from './settings.json';
import sharedPrayer from './sharedPrayer.json';
import snapshot from './snapshot.json';
import today from './today.json';

export const en = {
  about,
  account,
  activity,
  assistant,
  billing,
  challenges,
  chat,
  common,
  credentials,
  devotionals,
  disciplines,
  feed,
  friends,
  groups,
  habits,
  inbox,
  journal,
  journalExport,
  journalPrompts,
  legal,
  library,
  media,
  more,
  navigation,
  nearby,
  notifications,
  onboarding,
  ownData,
  prayer,
  profiles,
  readingPlans,
  reminders,
  reports,
  scripture,
  settings,
  sharedPrayer,
  snapshot,
  today,
};
