export {LatestTrends} from './components/LatestTrends';
export {TrendsScreen} from './screens/TrendsScreen';
