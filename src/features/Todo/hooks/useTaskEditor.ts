import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import {useState} from 'react';
import type {MainTabRouteParams} from '@/shared/routes/routeParams';
import type {Task, TaskDraft} from '../types/task';

interface TaskEditor {
  /** Null while the editor is closed. */
  draft: TaskDraft | null;
  openEditor: (draft: TaskDraft) => void;
  closeEditor: () => void;
}

/** The task in the route's `taskId` opens as soon as no other task is being edited. */
export function useTaskEditor(tasks: Task[]): TaskEditor {
  const navigation =
    useNavigation<NavigationProp<MainTabRouteParams, 'Todo'>>();
  const {params} = useRoute<RouteProp<MainTabRouteParams, 'Todo'>>();
  const [draft, setDraft] = useState<TaskDraft | null>(null);
  const linkedTask = tasks.find(({id}) => id === params?.taskId);

  if (linkedTask && !draft) {
    setDraft(linkedTask);
  }

  function closeEditor(): void {
    if (params?.taskId && params.taskId === draft?.id) {
      navigation.setParams({taskId: undefined});
    }
    setDraft(null);
  }

  return {draft, openEditor: setDraft, closeEditor};
}
