import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { createExpoNotificationScheduler, registerNotificationTask } from './notification-scheduler';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily', WEEKLY: 'weekly' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const isAndroid = Platform.OS === 'android';
const CONTENT = { title: 'Walk', body: 'Reminder', hasLogAction: false };
const DAILY_REQUEST = { id: 'first', content: CONTENT, trigger: { type: 'daily', time: '09:05' } } as const;
const LABELS = { channelName: 'Reminders', logActionTitle: 'Log it' };

function buildLibraryResponse(actionIdentifier) {
  return { actionIdentifier, notification: { date: 1_800_000_000_000, request: { identifier: 'first' } } };
}

beforeEach(() => jest.resetAllMocks());

describe('schedule', () => {
  it.each([
    [
      { type: 'date', epochMilliseconds: 1_800_000_000_000 },
      { type: 'date', date: 1_800_000_000_000 },
    ],
    [
      { type: 'daily', time: '09:05' },
      { type: 'daily', hour: 9, minute: 5 },
    ],
    [
      { type: 'weekly', weekday: 0, time: '23:50' },
      { type: 'weekly', weekday: 1, hour: 23, minute: 50 },
    ],
  ] as const)('converts trigger %j', async (trigger, expectedTrigger) => {
    await createExpoNotificationScheduler().schedule({ id: 'first', content: CONTENT, trigger });

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'first',
      content: { title: 'Walk', body: 'Reminder', sound: true },
      trigger: { ...expectedTrigger, channelId: 'reminders' },
    });
  });

  it('gives a loggable notification the category that has the log action', async () => {
    const scheduler = createExpoNotificationScheduler();
    await scheduler.setLabels(LABELS);

    await scheduler.schedule({ ...DAILY_REQUEST, content: { ...CONTENT, hasLogAction: true } });

    const [{ content }] = library.scheduleNotificationAsync.mock.lastCall;
    expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith(content.categoryIdentifier, [
      { identifier: 'log', buttonTitle: 'Log it', options: { opensAppToForeground: !isAndroid } },
    ]);
  });
});

it('confirms the alarm of an earlier process on iOS only', async () => {
  const scheduler = createExpoNotificationScheduler();
  await scheduler.schedule(DAILY_REQUEST);
  library.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'first' },
    { identifier: 'earlier' },
  ]);

  expect(await scheduler.listScheduled()).toEqual([
    { id: 'first', isAlarmConfirmed: true },
    { id: 'earlier', isAlarmConfirmed: !isAndroid },
  ]);
});

it('shows a notification while the app is in the foreground', async () => {
  createExpoNotificationScheduler();

  const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('registers labels again only when they change', async () => {
  const scheduler = createExpoNotificationScheduler();

  await scheduler.setLabels(LABELS);
  await scheduler.setLabels({ ...LABELS });
  await scheduler.setLabels({ channelName: 'Erinnerungen', logActionTitle: 'Eintragen' });

  expect(library.setNotificationCategoryAsync).toHaveBeenCalledTimes(2);
});

describe('permission', () => {
  it('prompts when the status is denied and the system can still ask', async () => {
    library.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });
    library.requestPermissionsAsync.mockImplementation(async () => {
      library.getPermissionsAsync.mockResolvedValue({ granted: true });
    });

    expect(await createExpoNotificationScheduler().requestPermission()).toBe(true);
  });

  it('does not prompt after a final denial', async () => {
    library.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

    expect(await createExpoNotificationScheduler().requestPermission()).toBe(false);

    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('counts a blocked channel as a denial on Android only', async () => {
    library.getPermissionsAsync.mockResolvedValue({ granted: true });
    library.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await createExpoNotificationScheduler().hasPermission()).toBe(!isAndroid);
  });
});

describe('responses', () => {
  it('delivers and clears the response that launched the app', () => {
    library.getLastNotificationResponse.mockReturnValue(
      buildLibraryResponse('expo.modules.notifications.actions.DEFAULT'),
    );
    const listener = jest.fn();

    createExpoNotificationScheduler().subscribeToResponses(listener);

    expect(listener).toHaveBeenCalledWith({
      notificationId: 'first',
      action: 'open',
      deliveredAt: 1_800_000_000_000,
      opensApp: true,
    });
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports that the log action opens the app on iOS only', () => {
    const listener = jest.fn();
    createExpoNotificationScheduler().subscribeToResponses(listener);

    library.addNotificationResponseReceivedListener.mock.lastCall[0](buildLibraryResponse('log'));

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ action: 'log', opensApp: !isAndroid }));
  });

  it('passes an action to the background task on Android only', async () => {
    const handleResponse = jest.fn();
    await registerNotificationTask(handleResponse);

    for (const [, runTask] of (defineTask as jest.Mock).mock.calls)
      await runTask({ data: buildLibraryResponse('log') });

    expect(handleResponse.mock.calls.map(([{ action }]) => action)).toEqual(isAndroid ? ['log'] : []);
  });
});
