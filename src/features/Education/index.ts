export const EducationScreen = (): null => null;
export const ProgrammeDetailScreen = (): null => null;
