import * as Notifications from 'expo-notifications';

import { devicePush } from './push';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const NOTICE = { id: 'notice', title: 'Title', body: 'Body', target: { screen: 'chat' } } as const;

function listLaunchTargets(data: object) {
  const response = { notification: { request: { content: { data } } } };
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValue(response as Notifications.NotificationResponse);
  const listener = jest.fn();
  devicePush.subscribeToTaps(listener);
  return listener.mock.calls.flat();
}

it.each([
  [null, { channelId: 'reminders' }],
  [1000, { channelId: 'reminders', type: 'date', date: 1000 }],
])('schedules a notice whose fireAt is %s', async (fireAt, trigger) => {
  await devicePush.schedule({ ...NOTICE, fireAt });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ identifier: 'notice', trigger }),
  );
});

it('reports the tap that launched the app', () => {
  expect(listLaunchTargets({ screen: 'budget' })).toEqual([{ screen: 'budget' }]);
});

it('ignores a tap with an unknown target', () => {
  expect(listLaunchTargets({ screen: 'removed' })).toEqual([]);
});
