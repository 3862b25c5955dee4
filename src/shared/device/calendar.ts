import type { CalendarEvent, CalendarService } from "@/src/shared/device/services";
import { ALARM_MINUTES_BEFORE } from "@/src/shared/domain/taskReminder";
import { LIGHT } from "@/src/shared/theme/palettes";
import { addMinutes } from "date-fns/addMinutes";
import { PermissionStatus } from "expo";
import * as Calendar from "expo-calendar/legacy";
import { Platform } from "react-native";

const OWN_CALENDAR = "Pregnancy Guide Dads";
const EVENT_MINUTES = 30;
/** Android's code and iOS's. No other error means that the event is gone. */
const NOT_FOUND = ["E_EVENT_NOT_FOUND", "ERR_EVENT_NOT_FOUND"];

const detailsOf = ({ title, start }: CalendarEvent) => ({
  title,
  startDate: start,
  endDate: addMinutes(start, EVENT_MINUTES),
  alarms: [{ relativeOffset: -ALARM_MINUTES_BEFORE, method: Calendar.AlarmMethod.ALERT }],
});

/** Android has no default calendar, so events go to a local one that no account syncs. */
async function targetId(): Promise<string> {
  if (Platform.OS === "ios") return (await Calendar.getDefaultCalendarAsync()).id;

  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  const own = calendars.find(({ name, source }) => name === OWN_CALENDAR && source.isLocalAccount);
  return (
    own?.id ??
    Calendar.createCalendarAsync({
      name: OWN_CALENDAR,
      title: OWN_CALENDAR,
      source: { name: OWN_CALENDAR, type: "LOCAL", isLocalAccount: true },
      color: LIGHT.accent,
      ownerAccount: OWN_CALENDAR,
      accessLevel: Calendar.CalendarAccessLevel.OWNER,
      isVisible: true,
      isSynced: true,
    })
  );
}

export const calendar: CalendarService = {
  async requestAccess() {
    const { status } = await Calendar.requestCalendarPermissionsAsync();
    return status === PermissionStatus.GRANTED ? "granted" : "denied";
  },
  targetName: async () => (Platform.OS === "ios" ? (await Calendar.getDefaultCalendarAsync()).title : OWN_CALENDAR),
  async hasEvent(id) {
    try {
      await Calendar.getEventAsync(id);
      return true;
    } catch (error) {
      if (NOT_FOUND.includes(Object(error).code)) return false;
      throw error;
    }
  },
  createEvent: async (event) => Calendar.createEventAsync(await targetId(), detailsOf(event)),
  async updateEvent(id, event) {
    // iOS blanks these two unless they are passed again, and he may have filled them in his calendar.
    const { notes, location } = await Calendar.getEventAsync(id);
    await Calendar.updateEventAsync(id, {
      ...(notes && { notes }),
      ...(location && { location }),
      ...detailsOf(event),
    });
  },
  removeEvent: (id) => Calendar.deleteEventAsync(id),
};
