import type { WeeklyReminder } from "@/src/shared/domain/settings";

/** "unavailable" is the browser's answer: the service needs the phone app. */
export type Access = "granted" | "denied" | "unavailable";

export interface CalendarEvent {
  title: string;
  start: Date;
}

export interface CalendarService {
  requestAccess(): Promise<Access>;
  /** The name of the calendar that new events go to. Creates nothing. */
  targetName(): Promise<string>;
  hasEvent(id: string): Promise<boolean>;
  createEvent(event: CalendarEvent): Promise<string>;
  updateEvent(id: string, event: CalendarEvent): Promise<void>;
  removeEvent(id: string): Promise<void>;
}

export interface ReminderWording {
  title: string;
  body: string;
  channel: string;
}

export interface ReminderService {
  requestAccess(wording: ReminderWording): Promise<Access>;
  /** Never prompts. */
  currentAccess(): Promise<Access>;
  /** Replaces the reminder scheduled before, and returns its id. */
  schedule(when: Pick<WeeklyReminder, "weekday" | "hour" | "minute">, wording: ReminderWording): Promise<string>;
  /** Cancels the reminder and takes it out of the notification tray. */
  cancel(): Promise<void>;
}

export interface SharingService {
  /** Resolves once another share may start. */
  shareText(fileName: string, text: string): Promise<void>;
  removeSharedFiles(): void;
}
