import {parsePhoneHost} from '../../../dev/emulators/phoneHost';

const NETWORK_ADDRESSES = ['192.0.2.10'];

it("accepts one of the computer's network addresses", () => {
  expect(parsePhoneHost('192.0.2.10', NETWORK_ADDRESSES)).toBe('192.0.2.10');
});

it('lists the available addresses when DEV_HOST is missing', () => {
  expect(() => parsePhoneHost(undefined, NETWORK_ADDRESSES)).toThrow(
    /^DEV_HOST .*available: 192\.0\.2\.10.*not set$/,
  );
});

it('rejects an address that a phone cannot connect to', () => {
  expect(() => parsePhoneHost('0.0.0.0', NETWORK_ADDRESSES)).toThrow(
    'but is 0.0.0.0',
  );
});
