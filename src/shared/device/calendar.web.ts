import type { CalendarService } from "@/src/shared/device/services";

const refuse = () => Promise.reject(new Error("A browser has no calendar."));

export const calendar: CalendarService = {
  requestAccess: async () => "unavailable",
  targetName: refuse,
  hasEvent: refuse,
  createEvent: refuse,
  updateEvent: refuse,
  removeEvent: refuse,
};
