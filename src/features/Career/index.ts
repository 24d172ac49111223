export {CareerScreen} from './screens/CareerScreen';
export {CareerTipDetailScreen} from './screens/CareerTipDetailScreen';
export {JobDetailScreen} from './screens/JobDetailScreen';
