import type {todo as english} from '../en/todo';

export const todo: typeof english = {};
