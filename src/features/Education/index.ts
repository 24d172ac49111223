export {EducationScreen} from './screens/EducationScreen';
export {ProgrammeDetailScreen} from './screens/ProgrammeDetailScreen';
