import { useState } from "react";

import { Button } from "@/components/shared/button";
import { ExpandableListGroup } from "@/components/shared/expandable-list-group";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { QueryView } from "@/components/shared/query-view";
import { Section } from "@/components/shared/section";
import type { ChecklistKey } from "@/database/repositories/jobs/tasks";
import type { Task } from "@/domain/entities";
import { useChecklistTasks, useMoveTask } from "@/hooks/tasks/use-tasks";

import { EditableTaskRow, TaskRow } from "./task-rows";
import { EditTaskSheet, NewTasksSheet } from "./task-sheets";

interface TaskChecklistProps {
  title: string;
  checklist: ChecklistKey;
  emptyMessage?: string;
}

export function TaskChecklist({
  title,
  checklist,
  emptyMessage = "List the steps, then check them off as you go.",
}: TaskChecklistProps) {
  const tasksQuery = useChecklistTasks(checklist);
  const [isAdding, setIsAdding] = useState(false);
  const openNewTasksSheet = () => setIsAdding(true);

  return (
    <Section title={title} action={{ label: "Add task", onPress: openNewTasksSheet }}>
      <QueryView query={tasksQuery}>
        {(tasks) =>
          tasks.length > 0 ? (
            <TaskList checklist={checklist} tasks={tasks} />
          ) : (
            <ListGroup>
              <ListRow
                icon="checklist"
                title="No tasks yet"
                subtitle={emptyMessage}
                onPress={openNewTasksSheet}
              />
            </ListGroup>
          )
        }
      </QueryView>
      {isAdding && <NewTasksSheet checklist={checklist} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}

interface TaskListProps {
  checklist: ChecklistKey;
  tasks: Task[];
}

function TaskList({ checklist, tasks }: TaskListProps) {
  const moveTask = useMoveTask(checklist);
  const [isEditing, setIsEditing] = useState(false);
  const [editedTaskId, setEditedTaskId] = useState<string>();
  const editedTask = tasks.find(({ id }) => id === editedTaskId);

  function renderTask(task: Task, index: number) {
    if (!isEditing) return <TaskRow key={task.id} task={task} />;
    return (
      <EditableTaskRow
        key={task.id}
        task={task}
        isFirst={index === 0}
        isLast={index === tasks.length - 1}
        onPress={() => setEditedTaskId(task.id)}
        onMove={(offset) => moveTask.mutate({ taskId: task.id, offset })}
      />
    );
  }

  return (
    <>
      <ExpandableListGroup items={tasks} renderItem={renderTask} />
      <Button
        label={isEditing ? "Done editing" : "Reorder or edit tasks"}
        icon={isEditing ? "check" : "swap-vert"}
        variant={isEditing ? "tinted" : "link"}
        size="small"
        onPress={() => setIsEditing(!isEditing)}
      />
      {editedTask && <EditTaskSheet task={editedTask} onClose={() => setEditedTaskId(undefined)} />}
    </>
  );
}
