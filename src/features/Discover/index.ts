export const DiscoverScreen = (): null => null;
