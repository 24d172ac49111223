export const TrendsScreen = (): null => null;
