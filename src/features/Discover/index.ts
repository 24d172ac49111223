export {DiscoverScreen} from './screens/DiscoverScreen';
