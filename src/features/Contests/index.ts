export {OpenContestCarousel} from './components/OpenContestCarousel';
export {useOpenContests} from './hooks/useContests';
export {ContestDetailScreen} from './screens/ContestDetailScreen';
export {ContestsScreen} from './screens/ContestsScreen';
export {MyEntriesScreen} from './screens/MyEntriesScreen';
