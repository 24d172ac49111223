export const CareerScreen = (): null => null;
export const CareerTipDetailScreen = (): null => null;
export const JobDetailScreen = (): null => null;
