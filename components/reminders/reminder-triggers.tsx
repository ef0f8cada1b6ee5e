import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import type { NoticeTarget } from '@/lib/services/push';

import { useNoticeScheduling } from './use-notice-scheduling';

/** Keeps the notices scheduled, and opens the screen of one that is tapped. */
export function ReminderTriggers(): null {
  const { push } = useServices();
  const navigation = useNavigation();
  useNoticeScheduling();

  useEffect(() => {
    function openTarget(target: NoticeTarget): void {
      switch (target.screen) {
        case 'goal':
          return navigation.navigate('Goal', { goalId: target.goalId });
        case 'person':
          return navigation.navigate('Person', { personId: target.personId });
        case 'budget':
          return navigation.navigate(
            'Tabs',
            { screen: 'Money', params: { screen: 'Budget' } },
            { pop: true },
          );
        case 'chat':
          return navigation.navigate('Tabs', { screen: 'Chat' }, { pop: true });
      }
    }
    return push.subscribeToTaps(openTarget);
  }, [navigation, push]);

  return null;
}
