import TextField from "@/src/components/fields/TextField";
import { useDraft } from "@/src/shared/hooks/useDraft";
import { useWords } from "@/src/shared/i18n/useWords";
import { useNotices } from "@/src/shared/state/notices";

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
  const note = useDraft({ ...options, autosave: true });
  const hint = t(note.changed ? "messages.notSaved" : "common.autosaved");
  // A note may be among the records that could not be read, and he must see it before he types over it.
  const unread = useNotices((notices) => notices.unreadable) && options.saved === undefined;
  return <TextField multiline readOnly={unread} label={label} hint={hint} testID={testID} {...note.input} />;
}
