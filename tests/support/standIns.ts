import type { CalendarService, ReminderService, SharingService } from "@/src/shared/device/services";
import type { KeyValueStore } from "@/src/shared/storage/keyValueStore";

const freshPhone = () => ({
  language: "en-GB",
  stored: new Map<string, string>(),
  calendarAccess: "granted",
  events: [],
  eventsMade: 0,
  /** May be a promise, to hold the prompt open. */
  reminderAccess: "granted",
  scheduled: [],
  cancelled: 0,
  sharedFile: null,
  shareSheets: 0,
  clipboard: "",
  /** The names of the calls that throw. */
  broken: new Set<string>(),
});

/** Everything outside the app. Tests set it up and look at it. */
export const phone = freshPhone();

export const resetPhone = () => Object.assign(phone, freshPhone());

const breakable = <Service>(service: Service): Service =>
  Object.fromEntries(
    Object.entries(service).map(([name, call]) => [
      name,
      (...args) => {
        if (phone.broken.has(name)) throw new Error(`${name} failed`);
        return call(...args);
      },
    ]),
  );

export const store = breakable<KeyValueStore>({
  get: (key) => phone.stored.get(key) ?? null,
  set: (key, value, alongside = []) => [...alongside, [key, value]].forEach((entry) => phone.stored.set(...entry)),
  remove: (key) => void phone.stored.delete(key),
  keys: () => [...phone.stored.keys()],
  clear: () => phone.stored.clear(),
});

const eventWith = (id) => phone.events.find((event) => event.id === id);

export const calendar = breakable<CalendarService>({
  requestAccess: async () => phone.calendarAccess,
  targetName: async () => "Home",
  hasEvent: async (id) => eventWith(id) !== undefined,
  async createEvent(event) {
    const id = `event-${++phone.eventsMade}`;
    phone.events.push({ id, ...event });
    return id;
  },
  updateEvent: async (id, event) => void Object.assign(eventWith(id), event),
  removeEvent: async (id) => void (phone.events = phone.events.filter((event) => event.id !== id)),
});

export const reminders = breakable<ReminderService>({
  requestAccess: async () => phone.reminderAccess,
  currentAccess: async () => phone.reminderAccess,
  async schedule({ weekday, hour, minute }, { title, body }) {
    phone.scheduled = [{ weekday, hour, minute, title, body }];
    return "weekly-reminder";
  },
  async cancel() {
    phone.scheduled = [];
    phone.cancelled += 1;
  },
});

export const sharing = breakable<SharingService>({
  async shareText(name, text) {
    phone.sharedFile = { name, text };
    phone.shareSheets += 1;
  },
  removeSharedFiles: () => void (phone.sharedFile = null),
});
