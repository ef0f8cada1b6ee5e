import accounts from './accounts.json';
import auth from './auth.json';
import budget from './budget.json';
import categories from './categories.json';
import chat from './chat.json';
import common from './common.json';
import errors from './errors.json';
import goals from './goals.json';
import imports from './imports.json';
import insights from './insights.json';
import memory from './memory.json';
import onboarding from './onboarding.json';
import people from './people.json';
import privacy from './privacy.json';
import recurring from './recurring.json';
import reminders from './reminders.json';
import settings from './settings.json';
import stats from './stats.json';
import subscription from './subscription.json';
import sync from './sync.json';
import timeline from './timeline.json';
import transactions from './transactions.json';

export const en = {
  accounts,
  auth,
  budget,
  categories,
  chat,
  common,
  errors,
  goals,
  imports,
  insights,
  memory,
  onboarding,
  people,
  privacy,
  recurring,
  reminders,
  settings,
  stats,
  subscription,
  sync,
  timeline,
  transactions,
};
