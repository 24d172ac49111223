export const education = {};
