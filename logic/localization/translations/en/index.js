import account from './account.json';
import common from './common.json';
import disciplines from './disciplines.json';
import habits from './habits.json';
import legal from './legal.json';
import more from './more.json';
import navigation from './navigation.json';
import onboarding from './onboarding.json';
import settings from './settings.json';
import snapshot from './snapshot.json';
import today from './today.json';

export const en = {
  account,
  common,
  disciplines,
  habits,
  legal,
  more,
  navigation,
  onboarding,
  settings,
  snapshot,
  today,
};
