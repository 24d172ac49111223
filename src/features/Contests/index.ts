export const ContestsScreen = (): null => null;
export const ContestDetailScreen = (): null => null;
export const MyEntriesScreen = (): null => null;
