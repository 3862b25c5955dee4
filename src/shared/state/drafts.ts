import { draftSchema } from "@/src/shared/domain/records";
import type { TEXT_LIMITS } from "@/src/shared/domain/typedText";
import { createCollection } from "@/src/shared/state/collection";
import { useStore } from "zustand";

export const drafts = createCollection({ name: "draft", schema: draftSchema, idOf: ({ id }) => id });

/** `owner` is the id of the record being edited, and is left out for a new one. */
export const draftIdOf = (field: keyof typeof TEXT_LIMITS, owner = "new") => `${field}/${owner}`;

export function dropDraftsOf(owner: string) {
  for (const { id } of drafts.all()) if (id.endsWith(`/${owner}`)) drafts.remove(id);
}

export const useHasDraft = (id: string) => useStore(drafts.memory(), (records) => id in records);
