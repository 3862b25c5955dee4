import { appointmentSchema, type Appointment } from "@/src/shared/domain/records";
import { createCollection } from "@/src/shared/state/collection";
import { dropDraftsOf } from "@/src/shared/state/drafts";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

export const appointments = createCollection({ name: "appointment", schema: appointmentSchema, idOf: ({ id }) => id });

/** Creates the appointment, or changes the one with this id, which keeps its notes and ticks. */
export const saveAppointment = (id: string, details: Pick<Appointment, "type" | "date" | "place">) =>
  appointments.put({
    id,
    askedQuestionIds: [],
    ownQuestions: [],
    toldNotes: "",
    createdAt: new Date().toISOString(),
    ...appointments.get(id),
    ...details,
  });

export function setToldNotes(id: string, toldNotes: string): boolean {
  const appointment = appointments.get(id);
  return appointment !== undefined && appointments.put({ ...appointment, toldNotes });
}

/** Puts `value` into one of the appointment's lists, once, or takes it out. */
export function setListed(id: string, list: "askedQuestionIds" | "ownQuestions", value: string, listed: boolean) {
  const appointment = appointments.get(id);
  if (!appointment) return false;
  const others = appointment[list].filter((other) => other !== value);
  return appointments.put({ ...appointment, [list]: listed ? [...others, value] : others });
}

export function deleteAppointment(id: string): boolean {
  const removed = appointments.remove(id);
  if (removed) dropDraftsOf(id);
  return removed;
}

/** The ids of the appointments whose date is `wanted`, earliest first. Typing a note does not change them. */
export const useVisitIds = (wanted: (date: string) => boolean) =>
  useStore(
    appointments.memory(),
    useShallow((records) =>
      Object.values(records)
        .filter(({ date }) => wanted(date))
        .sort((a, b) => Date.parse(a.date) - Date.parse(b.date))
        .map(({ id }) => id),
    ),
  );
