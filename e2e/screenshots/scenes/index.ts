import { accountScenes } from './account';
import { chatScenes } from './chat';
import { goalsScenes } from './goals';
import { insightsScenes } from './insights';
import { planningScenes } from './planning';
import { shellScenes } from './shell';
import { timelineScenes } from './timeline';
import { transactionsScenes } from './transactions';

export const SCENES_BY_FEATURE = {
  shell: shellScenes,
  chat: chatScenes,
  timeline: timelineScenes,
  transactions: transactionsScenes,
  planning: planningScenes,
  goals: goalsScenes,
  insights: insightsScenes,
  account: accountScenes,
};
