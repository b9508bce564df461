import { Button } from "@/components/shared/button";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { ChecklistKey } from "@/database/repositories/jobs/tasks";
import type { Task } from "@/domain/entities";
import { useDeleteRecord } from "@/hooks/database/use-record";
import { useAddTasks, useUpdateTask } from "@/hooks/tasks/use-tasks";
import { newTasksSchema, taskSchema } from "@/schemas/task-schema";

interface NewTasksSheetProps {
  checklist: ChecklistKey;
  onClose: () => void;
}

export function NewTasksSheet({ checklist, onClose }: NewTasksSheetProps) {
  const form = useSchemaForm(newTasksSchema, { titles: "" });
  const addTasks = useAddTasks(checklist);

  return (
    <FormSheet
      form={form}
      title="New task"
      submitLabel="Add to list"
      onSubmit={({ titles }) => addTasks.mutateAsync(titles).then(onClose)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="titles"
        label="Task"
        preset="multiline"
        hint="To add several, put each on its own line."
        autoFocus
      />
    </FormSheet>
  );
}

interface EditTaskSheetProps {
  task: Task;
  onClose: () => void;
}

export function EditTaskSheet({ task, onClose }: EditTaskSheetProps) {
  const form = useSchemaForm(taskSchema, { title: task.data.title });
  const updateTask = useUpdateTask(task.id);
  const deleteTask = useDeleteRecord("task", "Task deleted");

  return (
    <FormSheet
      form={form}
      title="Edit task"
      submitLabel="Save task"
      onSubmit={(changes) => updateTask.mutateAsync(changes).then(onClose)}
      onClose={onClose}
    >
      <TextField control={form.control} name="title" label="Task" last />
      <Button
        label="Delete task"
        variant="destructiveLink"
        onPress={() => deleteTask.mutate(task.id, { onSuccess: onClose })}
      />
    </FormSheet>
  );
}
