import { BAG_ITEMS } from "@/src/shared/content/bagItems";
import type { BagSegment } from "@/src/shared/domain/content";
import { bagItemSchema, type BagItem } from "@/src/shared/domain/records";
import { singleLine } from "@/src/shared/domain/typedText";
import { createCollection } from "@/src/shared/state/collection";
import { tryToSave } from "@/src/shared/state/notices";
import { store } from "@/src/shared/storage/store";
import uuid from "react-native-uuid";

const SEEDED = "bagSeeded";

export const bagItems = createCollection({ name: "bag", schema: bagItemSchema, idOf: ({ id }) => id });

export const restoreBag = () =>
  bagItems.addMissing(
    BAG_ITEMS.map((item, position) => ({ ...item, customLabel: "", packed: false, custom: false, position })),
    SEEDED,
  );

export const seedBagOnce = () => tryToSave(() => store.get(SEEDED) === null && restoreBag());

/** His own items go to the top, next to where he typed them. */
export const addBagItem = (segment: BagSegment, text: string) =>
  bagItems.put({
    id: uuid.v4(),
    segment,
    label: null,
    customLabel: singleLine(text),
    qty: 1,
    packed: false,
    custom: true,
    position: Math.min(0, ...bagItems.all().map(({ position }) => position)) - 1,
  });

export function updateBagItem(id: string, patch: Partial<Pick<BagItem, "qty" | "packed">>): boolean {
  const item = bagItems.get(id);
  return item !== undefined && bagItems.put({ ...item, ...patch });
}
