import {cloudFunctions} from './cloudFunctions';

// The Functions runtime deploys each property of the CommonJS exports object.
export = cloudFunctions;
