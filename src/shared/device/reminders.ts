import type { Access, ReminderService, ReminderWording } from "@/src/shared/device/services";
import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  dismissAllNotificationsAsync,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import { Platform } from "react-native";

/** Both platforms replace a request that has the same identifier, so there is never a second one. */
const REMINDER_ID = "weekly-reminder";

const accessOf = ({ status }: { status: PermissionStatus }): Access =>
  status === PermissionStatus.GRANTED ? "granted" : "denied";

/** Creates or renames Android's channel. Expo Go may refuse, and then delivers on a channel of its own. */
async function prepareChannel({ channel }: ReminderWording) {
  if (Platform.OS !== "android") return;
  await setNotificationChannelAsync(REMINDER_ID, { name: channel, importance: AndroidImportance.DEFAULT }).catch(() =>
    console.warn("Could not create the notification channel."),
  );
}

export const reminders: ReminderService = {
  async requestAccess(wording) {
    // Android shows its permission prompt only once a channel exists.
    await prepareChannel(wording);
    return accessOf(await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));
  },
  currentAccess: async () => accessOf(await getPermissionsAsync()),
  async schedule({ weekday, hour, minute }, wording) {
    await prepareChannel(wording);
    return scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title: wording.title, body: wording.body },
      // Here weekday 1 is Sunday.
      trigger: {
        type: SchedulableTriggerInputTypes.WEEKLY,
        channelId: REMINDER_ID,
        weekday: (weekday % 7) + 1,
        hour,
        minute,
      },
    });
  },
  async cancel() {
    await cancelAllScheduledNotificationsAsync();
    await dismissAllNotificationsAsync();
  },
};
