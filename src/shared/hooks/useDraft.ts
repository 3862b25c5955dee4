import { boundedText, isBlank, TEXT_LIMITS } from "@/src/shared/domain/typedText";
import { draftIdOf, dropDraft, keepDraft, useDraftText } from "@/src/shared/state/drafts";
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
  /** Saves at each keystroke, without waiting for `submit`. */
  autosave?: boolean;
}

/** A bounded text field that loses nothing: whatever is typed and not saved is stored as a draft at once. */
export function useDraft({ field, owner, saved = "", onSave, autosave }: DraftOptions) {
  const id = draftIdOf(field, owner);
  const text = useDraftText(id) ?? saved;
  const limit = TEXT_LIMITS[field];
  const schema = boundedText(limit);
  const submitting = useRef(false);

  const form = useFormik({
    initialValues: { text },
    enableReinitialize: true,
    // Formik hands an empty text to yup as undefined.
    validationSchema: object({ text: schema.optional() }),
    onSubmit: () => void (onSave(text) && dropDraft(id)),
  });

  function setText(next: string) {
    const settled = autosave ? schema.isValidSync(next) && onSave(next) : next === saved;
    if (!settled || !dropDraft(id)) keepDraft(id, next);
  }

  async function submit() {
    if (submitting.current) return;
    submitting.current = true;
    await form.submitForm();
    submitting.current = false;
  }

  return {
    fits: schema.isValidSync(text),
    filled: !isBlank(text),
    changed: text !== saved,
    submit: () => void submit(),
    discard: () => dropDraft(id),
    /** Spread into a `TextField`. */
    input: { value: text, onChangeText: setText, limit },
  };
}
