import { draftSchema } from "@/src/shared/domain/records";
import type { TEXT_LIMITS } from "@/src/shared/domain/typedText";
import { createCollection, useRecord } from "@/src/shared/state/collection";
import { create, useStore } from "zustand";

export const drafts = createCollection({ name: "draft", schema: draftSchema, idOf: ({ id }) => id });

/** Drafts that storage refused. They last until the app closes. */
const useUnstored = create<Record<string, string | undefined>>(() => ({}));

/** `owner` is the id of the record being edited, and is left out for a new one. */
export const draftIdOf = (field: keyof typeof TEXT_LIMITS | "visitType" | "visitDate" | "visitTime", owner = "new") =>
  `${field}/${owner}`;

export const keepDraft = (id: string, text: string) =>
  useUnstored.setState({ [id]: drafts.put({ id, text }) ? undefined : text });

export function dropDraft(id: string): boolean {
  const removed = drafts.remove(id);
  if (removed) useUnstored.setState({ [id]: undefined });
  return removed;
}

export function dropDraftsOf(owner: string) {
  for (const { id } of drafts.all()) if (id.endsWith(`/${owner}`)) dropDraft(id);
}

export const forgetUnstoredDrafts = () => useUnstored.setState({}, true);

export function useDraftText(id: string): string | undefined {
  const stored = useRecord(drafts, id)?.text;
  return useUnstored((texts) => texts[id]) ?? stored;
}

/** Unlike the text, this does not change with each keystroke. */
export function useHasDraft(id: string): boolean {
  const stored = useStore(drafts.memory(), (records) => id in records);
  return useUnstored((texts) => texts[id] !== undefined) || stored;
}
