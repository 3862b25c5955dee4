import CapsuleButton from "@/src/components/buttons/CapsuleButton";
import DialogModal from "@/src/components/modals/DialogModal";
import Txt from "@/src/components/Txt";
import { useWords } from "@/src/shared/i18n/useWords";
import { useState } from "react";
import { Keyboard } from "react-native";

interface ConfirmButtonProps {
  label: string;
  question: string;
  detail: string;
  /** "Delete" unless given. */
  answer?: string;
  onConfirm: () => void;
  testID: string;
}

/** A button for what cannot be undone. It asks first. */
export default function ConfirmButton({ label, question, detail, answer, onConfirm, testID }: ConfirmButtonProps) {
  const { t } = useWords();
  const [asking, setAsking] = useState(false);

  function ask() {
    Keyboard.dismiss();
    setAsking(true);
  }

  return (
    <>
      <CapsuleButton kind="danger" label={label} onPress={ask} testID={testID} />
      {asking && (
        <DialogModal
          destructive
          title={question}
          confirmLabel={answer ?? t("common.delete")}
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            onConfirm();
          }}
        >
          <Txt>{detail}</Txt>
        </DialogModal>
      )}
    </>
  );
}
