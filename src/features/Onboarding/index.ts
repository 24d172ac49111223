export {BirthYearStepScreen} from './screens/BirthYearStepScreen';
export {CityStepScreen} from './screens/CityStepScreen';
export {IntroScreen} from './screens/IntroScreen';
export {NotificationStepScreen} from './screens/NotificationStepScreen';
