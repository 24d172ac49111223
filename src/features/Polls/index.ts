export const PollsScreen = (): null => null;
