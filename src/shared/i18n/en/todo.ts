export const todo = {};
