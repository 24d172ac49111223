export {PushController} from './components/PushController';
export {pushSlice, pushStorageFormat} from './reducers/pushSlice';
