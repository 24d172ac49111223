export {CurrentPoll} from './components/CurrentPoll';
export {PollsScreen} from './screens/PollsScreen';
