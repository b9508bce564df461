import { CheckRow } from "@/components/shared/check-row";
import { Icon } from "@/components/shared/icon";
import { ListRow } from "@/components/shared/list-row";
import { MoveButtons, type MoveButtonsProps } from "@/components/shared/move-buttons";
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

interface EditableTaskRowProps extends TaskRowProps, Omit<MoveButtonsProps, "itemName"> {
  onPress: () => void;
}

export function EditableTaskRow({ task, onPress, ...moveProps }: EditableTaskRowProps) {
  const { title } = task.data;

  return (
    <ListRow
      title={title}
      accessibilityLabel={`Edit ${title}`}
      leading={<Icon name="edit" size={20} color="link" />}
      onPress={onPress}
      action={<MoveButtons itemName={title} {...moveProps} />}
    />
  );
}
