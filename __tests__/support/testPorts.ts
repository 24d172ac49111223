import {getPorts} from '../../dev/environments';

export const TEST_PORTS = getPorts('test');
