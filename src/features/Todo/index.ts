export {AddToTodoButton} from './components/AddToTodoButton';
export {ReminderController} from './components/ReminderController';
export {tasksSlice, tasksStorageFormat} from './reducers/tasksSlice';
export {TodoScreen} from './screens/TodoScreen';
