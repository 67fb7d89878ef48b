import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type EventDetail,
  type Notification,
} from "@notifee/react-native";
import {
  KIND_NAMES,
  NOTIFICATION_KINDS,
  signatureOf,
  type PlannedNotification,
} from "../reminders/notification";
import type { NotificationResponse, NotificationService } from "../services";

// The action opens the app. Headless, it is unreliable on iOS, and on Android notifee drops it
// once a background refresh has shut the JavaScript side down.
const DRINK = "drink";

// A force-stop clears Android's alarms but not notifee's list of them, so only these are trusted.
const signaturesOfThisRun = new Map<string, string>();
// A tap that launches the app is reported twice: as an event, and as the initial notification.
const reportedTaps = new Set<string>();

export const notifications: NotificationService = {
  access: async () => {
    const { authorizationStatus, android } = await notifee.getNotificationSettings();
    const blocked = await Promise.all(
      NOTIFICATION_KINDS.map((kind) => notifee.isChannelBlocked(kind)),
    );
    return {
      allowed: authorizationStatus >= AuthorizationStatus.AUTHORIZED,
      blockedKinds: NOTIFICATION_KINDS.filter((_, index) => blocked[index]),
      exactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
    };
  },
  requestPermission: () => notifee.requestPermission({ badge: false, carPlay: false }),
  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

  pending: async () =>
    (await notifee.getTriggerNotificationIds()).map((id) => ({
      id,
      signature: signaturesOfThisRun.get(id) ?? "",
    })),
  schedule: async (planned) => {
    await notifee.createTriggerNotification(await prepare(planned), {
      type: TriggerType.TIMESTAMP,
      timestamp: planned.at,
      alarmManager: {
        type: planned.exact
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    });
    signaturesOfThisRun.set(planned.id, signatureOf(planned));
  },
  cancel: (ids) => notifee.cancelTriggerNotifications(ids),
  show: async (planned) => notifee.displayNotification(await prepare(planned)),
  dismiss: async (kind) => {
    const ids = (await notifee.getDisplayedNotifications())
      .filter(({ notification }) => notification.data?.kind === kind)
      .map(({ notification }) => String(notification.id));
    await notifee.cancelDisplayedNotifications(ids);
  },
  clearAll: () => notifee.cancelAllNotifications(),

  onResponse: (handle) => {
    const onEvent = async ({ type, detail }: Event): Promise<void> => {
      const isTap = type === EventType.PRESS || type === EventType.ACTION_PRESS;
      const response = isTap ? responseOf(detail) : null;
      if (response) await handle(response);
    };
    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(onEvent);
  },
  launchResponse: async () => responseOf((await notifee.getInitialNotification()) ?? {}),
};

/** The Android channel and the iOS category have to exist before the notification does. */
async function prepare(planned: PlannedNotification): Promise<Notification> {
  const { id, kind, title, body, drinkAction } = planned;
  await notifee.createChannel({
    id: kind,
    name: KIND_NAMES[kind],
    sound: "default",
    importance: kind === "water" ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
  });
  if (drinkAction) {
    const actions = [{ id: DRINK, title: drinkAction, foreground: true }];
    await notifee.setNotificationCategories([{ id: kind, actions }]);
  }
  return {
    id,
    title,
    body,
    data: { kind },
    ios: { sound: "default", ...(drinkAction ? { categoryId: kind } : {}) },
    android: {
      channelId: kind,
      smallIcon: "notification_icon",
      pressAction: { id: "default" },
      style: { type: AndroidStyle.BIGTEXT, text: body },
      actions: drinkAction
        ? [{ title: drinkAction, pressAction: { id: DRINK, launchActivity: "default" } }]
        : [],
    },
  };
}

function responseOf({ notification, pressAction }: EventDetail): NotificationResponse | null {
  const kind = NOTIFICATION_KINDS.find((each) => each === notification?.data?.kind);
  if (!kind || !notification?.id) return null;
  const action = pressAction?.id === DRINK ? "drink" : "open";
  const tap = `${notification.id} ${action}`;
  if (reportedTaps.has(tap)) return null;
  reportedTaps.add(tap);
  return { id: notification.id, kind, action };
}
