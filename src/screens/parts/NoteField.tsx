import TextField from "@/src/components/fields/TextField";
import { useDraft } from "@/src/shared/hooks/useDraft";
import { useWords } from "@/src/shared/i18n/useWords";

interface NoteFieldProps {
  label: string;
  field: "taskNote" | "topicNote" | "toldNotes";
  owner: string;
  saved: string | undefined;
  onSave: (text: string) => boolean;
  testID: string;
}

/** A note that saves itself as he types. */
export default function NoteField({ label, testID, ...options }: NoteFieldProps) {
  const { t } = useWords();
  const note = useDraft({ ...options, saveOn: "type" });
  const hint = t(note.changed ? "messages.notSaved" : "common.autosaved");
  return <TextField multiline label={label} hint={hint} testID={testID} {...note.input} />;
}
