import { CheckRow } from "@/components/shared/check-row";
import { Icon } from "@/components/shared/icon";
import { IconButton } from "@/components/shared/icon-button";
import { ListRow } from "@/components/shared/list-row";
import { Row } from "@/components/shared/row";
import type { Task } from "@/domain/entities";
import { useUpdateTask } from "@/hooks/tasks/use-tasks";

interface TaskRowProps {
  task: Task;
}

export function TaskRow({ task }: TaskRowProps) {
  const updateTask = useUpdateTask(task.id);

  return (
    <CheckRow
      title={task.data.title}
      checked={task.data.done}
      unsynced={task.syncState !== "synced"}
      onChange={(done) => updateTask.mutate({ done })}
    />
  );
}

interface EditableTaskRowProps extends TaskRowProps {
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
  onMove: (offset: number) => void;
}

/** Reorders with buttons, which unlike dragging work with gloves and with a screen reader. */
export function EditableTaskRow({ task, isFirst, isLast, onPress, onMove }: EditableTaskRowProps) {
  const { title } = task.data;

  return (
    <ListRow
      title={title}
      accessibilityLabel={`Edit ${title}`}
      leading={<Icon name="edit" size={20} color="link" />}
      onPress={onPress}
      action={
        <Row gap="none">
          <IconButton
            icon="arrow-upward"
            accessibilityLabel={`Move ${title} up`}
            disabled={isFirst}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="arrow-downward"
            accessibilityLabel={`Move ${title} down`}
            disabled={isLast}
            onPress={() => onMove(1)}
          />
        </Row>
      }
    />
  );
}
