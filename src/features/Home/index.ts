export const HomeScreen = (): null => null;
