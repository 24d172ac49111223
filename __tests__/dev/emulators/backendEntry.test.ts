import {getErrorReason} from '@zuckerl/contracts';
import {getFunctionsUrl} from '../../../dev/emulators/backendVariables';
import {LOOPBACK_HOST} from '../../../dev/environments';
import {emulatorClient} from '../../support/emulatorBackend';
import {TEST_PORTS} from '../../support/testPorts';

const CALL_PAIR_COUNT = 100;

describe('the backend in the Functions emulator', () => {
  it.each([
    {method: 'OPTIONS', name: 'getDraw'},
    {method: 'GET', name: 'getImage'},
  ])('closes the connection after $method $name', async ({method, name}) => {
    const url = `${getFunctionsUrl(LOOPBACK_HOST, TEST_PORTS)}/${name}`;

    const response = await fetch(url, {method});

    expect(response.headers.get('Connection')).toBe('close');
  });

  it('runs the requested function for each of many parallel calls', async () => {
    const {guest} = emulatorClient;

    const reasonPairs = await Promise.all(
      Array.from({length: CALL_PAIR_COUNT}, () =>
        Promise.all([
          guest.call('getDraw', {contestId: 'id'}).catch(getErrorReason),
          guest.call('getOffer', {offerId: ''}).catch(getErrorReason),
        ]),
      ),
    );

    expect(reasonPairs).toEqual(
      Array(CALL_PAIR_COUNT).fill(['unauthenticated', 'invalid-request']),
    );
  });
});
