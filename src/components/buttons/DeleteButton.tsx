import IconButton from "@/src/components/buttons/IconButton";
import { useWords } from "@/src/shared/i18n/useWords";
import { Platform, type GestureResponderEvent } from "react-native";

interface DeleteButtonProps {
  subject: string;
  onDelete: () => void;
  testID: string;
}

const DOUBLE_TAP_MS = 350;
let lastTap = 0;

/** The next row slides under his finger, so the second half of a double tap must be told apart. A browser counts clicks. */
function isSecondTap(event: GestureResponderEvent) {
  if (Platform.OS === "web") return Object(event.nativeEvent).detail > 1;
  const gap = Math.abs(Date.now() - lastTap);
  lastTap = Date.now();
  return gap < DOUBLE_TAP_MS;
}

/** Deletes a row of a list without asking. */
export default function DeleteButton({ subject, onDelete, testID }: DeleteButtonProps) {
  const { t } = useWords();
  return (
    <IconButton
      bare
      icon="trash-outline"
      label={`${t("common.delete")}: ${subject}`}
      onPress={(event) => isSecondTap(event) || onDelete()}
      testID={testID}
    />
  );
}
