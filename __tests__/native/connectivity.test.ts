import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {onConnectivityChange} from '@/native/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

describe('connectivity', () => {
  it("turns off the library's reachability request", () => {
    expect(
      jest
        .mocked(NetInfo.configure)
        .mock.lastCall?.[0].reachabilityShouldRun?.(),
    ).toBe(false);
  });

  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %s as %s', (isConnected, expectedValue) => {
    const listener = jest.fn();
    onConnectivityChange(listener);

    jest
      .mocked(NetInfo.addEventListener)
      .mock.lastCall?.[0]({isConnected} as NetInfoState);

    expect(listener).toHaveBeenCalledWith(expectedValue);
  });
});
