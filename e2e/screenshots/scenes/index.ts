import { shellScenes } from './shell';
import { chatScenes } from './chat';
import { timelineScenes } from './timeline';
import { transactionsScenes } from './transactions';
import { planningScenes } from './planning';
import { goalsScenes } from './goals';
import { insightsScenes } from './insights';
import { accountScenes } from './account';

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
