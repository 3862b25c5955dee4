import QuietButton from "@/src/components/buttons/QuietButton";
import BagItemCard from "@/src/components/cards/BagItemCard";
import Choice from "@/src/components/Choice";
import EmptyNote from "@/src/components/EmptyNote";
import ListPage, { byPosition } from "@/src/components/ListPage";
import ProgressCapsule from "@/src/components/ProgressCapsule";
import NewItemField from "@/src/screens/parts/NewItemField";
import { BAG_SEGMENTS, type BagSegment } from "@/src/shared/domain/content";
import { useWords } from "@/src/shared/i18n/useWords";
import { addBagItem, bagItems, restoreBag, seedBagOnce, updateBagItem } from "@/src/shared/state/bag";
import { useRecords } from "@/src/shared/state/collection";
import { showToast } from "@/src/shared/state/notices";
import { useLayoutEffect, useState } from "react";

export default function BagScreen() {
  const { t } = useWords();
  const [segment, setSegment] = useState<BagSegment>("her");
  const all = Object.values(useRecords(bagItems)).sort((a, b) => a.position - b.position);
  // Onboarding seeds the bag. This tries again in case that write failed.
  useLayoutEffect(() => void seedBagOnce(), []);

  const tally = (part: BagSegment) => {
    const items = all.filter((item) => item.segment === part);
    const packed = items.filter((item) => item.packed).length;
    return { items, fraction: packed / (items.length || 1), count: `${packed}/${items.length}` };
  };
  const open = tally(segment);

  return (
    <ListPage
      data={open.items}
      keyExtractor={byPosition}
      renderItem={({ item }) => <BagItemCard item={item} onChange={updateBagItem} onDelete={bagItems.remove} />}
      ListHeaderComponent={
        <>
          <Choice
            label={t("bag.segment")}
            options={BAG_SEGMENTS}
            value={segment}
            nameOf={(part) => `${t(`bag.segments.${part}`)} ${tally(part).count}`}
            onChange={setSegment}
            testID="bag-segment"
          />
          <ProgressCapsule label={t("bag.packed")} fraction={open.fraction} text={open.count} testID="bag-count" />
          <NewItemField
            label={t("bag.newItem")}
            field="bagLabel"
            onSave={(text) => addBagItem(segment, text)}
            testID="bag"
          />
        </>
      }
      ListEmptyComponent={<EmptyNote icon="bag-outline" text={t("bag.empty")} />}
      ListFooterComponent={
        <QuietButton
          label={t("bag.restore")}
          onPress={() => restoreBag() && showToast("restored")}
          testID="bag-restore"
        />
      }
    />
  );
}
