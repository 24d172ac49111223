export const polls = {};
