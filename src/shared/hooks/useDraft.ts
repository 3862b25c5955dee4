import { boundedText, isBlank, TEXT_LIMITS } from "@/src/shared/domain/typedText";
import { draftIdOf, drafts } from "@/src/shared/state/drafts";
import { useFormik } from "formik";
import { useRef } from "react";
import { object } from "yup";

interface DraftOptions {
  field: keyof typeof TEXT_LIMITS;
  /** The id of the record being edited, if it exists. */
  owner?: string;
  /** The text as last saved. */
  saved?: string;
  /** Saves the text, and says whether that worked. */
  onSave: (text: string) => boolean;
  /** "type" saves at each keystroke. "submit" waits for `submit`, and "add" also empties the field after it. */
  saveOn: "type" | "submit" | "add";
}

/** A bounded text field that loses nothing: whatever is typed and not saved is stored as a draft at once. */
export function useDraft({ field, owner, saved = "", onSave, saveOn }: DraftOptions) {
  const id = draftIdOf(field, owner);
  const limit = TEXT_LIMITS[field];
  const fits = (text: string) => boundedText(limit).isValidSync(text);
  const save = (text: string) => onSave(text) && drafts.remove(id);

  const submitting = useRef(false);

  const form = useFormik({
    initialValues: { text: drafts.get(id)?.text ?? saved },
    validationSchema: object({ text: boundedText(limit) }),
    validateOnChange: false,
    onSubmit: ({ text }, { setValues }) => {
      if (save(text) && saveOn === "add") void setValues({ text: "" });
    },
  });

  function setText(text: string) {
    void form.setValues({ text });
    if (saveOn === "type" && fits(text) && save(text)) return;
    if (text === saved) drafts.remove(id);
    else drafts.put({ id, text });
  }

  async function submit() {
    if (submitting.current) return;
    submitting.current = true;
    await form.submitForm();
    submitting.current = false;
  }

  const { text } = form.values;
  return {
    text,
    fits: fits(text),
    filled: !isBlank(text),
    changed: text !== saved,
    submit: () => void submit(),
    discard: () => drafts.remove(id),
    /** Spread into a `TextField`. */
    input: { value: text, onChangeText: setText, limit },
  };
}
