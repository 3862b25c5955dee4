import CheckButton from "@/src/components/buttons/CheckButton";
import RowButton from "@/src/components/buttons/RowButton";
import Card from "@/src/components/cards/Card";
import Row from "@/src/components/Row";
import type { ChecklistTask } from "@/src/shared/domain/content";
import { useEnded } from "@/src/shared/hooks/usePregnancy";
import { formatTaskTiming } from "@/src/shared/i18n/format";
import { useWords } from "@/src/shared/i18n/useWords";
import { useRecord } from "@/src/shared/state/collection";
import { setTaskDone, taskStates } from "@/src/shared/state/tasks";

interface TaskRowProps {
  task: ChecklistTask;
  onOpen: (id: string) => void;
}

export default function TaskRow({ task, onOpen }: TaskRowProps) {
  const { t, locale } = useWords();
  const ended = useEnded();
  const done = useRecord(taskStates, task.id)?.done ?? false;
  return (
    <Card look="row" testID="task">
      <Row>
        <CheckButton
          boxOnly
          label={task.title[locale]}
          checked={done}
          onChange={(next) => setTaskDone(task.id, next)}
          testID="task-check"
        />
        <RowButton
          label={task.title[locale]}
          details={ended ? [] : [formatTaskTiming(task, t)]}
          tone={done ? "muted" : "ink"}
          onPress={() => onOpen(task.id)}
          testID="task-open"
        />
      </Row>
    </Card>
  );
}
