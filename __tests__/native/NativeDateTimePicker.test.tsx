import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Platform} from 'react-native';
import {NativeDateTimePicker} from '@/native/NativeDateTimePicker';
import {createI18n} from '@/shared/i18n/createI18n';
import type {DateTimePickerMode} from '@/shared/services/dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn()},
}));

const INITIAL_VALUE = new Date('2027-03-01T12:00');
const PICKED_DATE = new Date('2027-03-05T12:00');
const PICKED_TIME = new Date('2027-03-05T10:30');
const CHANGE_EVENT = {nativeEvent: {timestamp: 0, utcOffset: 0}};

function renderPicker(platform: 'ios' | 'android', mode: DateTimePickerMode) {
  const callbacks = {
    onChange: jest.fn(),
    onDone: jest.fn(),
    onCancel: jest.fn(),
  };
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
  render(
    <I18nextProvider i18n={createI18n('de')}>
      <NativeDateTimePicker
        mode={mode}
        label="Datum"
        value={INITIAL_VALUE}
        {...callbacks}
      />
    </I18nextProvider>,
  );
  replacedPlatform.restore();
  return callbacks;
}

const getInlineProps = () => jest.mocked(DateTimePicker).mock.lastCall?.[0];
const getDialogOptions = () =>
  jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

beforeEach(() => jest.clearAllMocks());

describe('the picker on iOS', () => {
  it.each([
    ['date', 'inline'],
    ['time', 'spinner'],
  ] as const)('shows the mode %s with the display %s', (mode, display) => {
    renderPicker('ios', mode);

    expect(getInlineProps()).toMatchObject({
      mode,
      display,
      value: INITIAL_VALUE,
      locale: 'de-AT',
    });
  });

  it('reports a change and stays open', () => {
    const {onChange, onDone} = renderPicker('ios', 'date');

    getInlineProps()?.onValueChange?.(CHANGE_EVENT, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
    expect(onDone).not.toHaveBeenCalled();
  });
});

describe('the picker on Android', () => {
  it('asks for the date, then for the time', () => {
    const {onChange, onDone} = renderPicker('android', 'date');

    getDialogOptions()?.onValueChange?.(CHANGE_EVENT, PICKED_DATE);
    getDialogOptions()?.onValueChange?.(CHANGE_EVENT, PICKED_TIME);

    expect(jest.mocked(DateTimePickerAndroid.open).mock.calls).toMatchObject([
      [{mode: 'date', value: INITIAL_VALUE}],
      [{mode: 'time', value: PICKED_DATE, is24Hour: true}],
    ]);
    expect(onChange).toHaveBeenLastCalledWith(PICKED_TIME);
    expect(onDone).toHaveBeenCalledTimes(1);
  });

  it.each(['date', 'time'] as const)(
    'cancels when the first dialog of the mode %s is dismissed',
    mode => {
      const {onCancel} = renderPicker('android', mode);

      getDialogOptions()?.onDismiss?.();

      expect(jest.mocked(DateTimePickerAndroid.open).mock.calls).toMatchObject([
        [{mode}],
      ]);
      expect(onCancel).toHaveBeenCalledTimes(1);
    },
  );

  it('keeps the date when the following time dialog is dismissed', () => {
    const {onChange, onDone} = renderPicker('android', 'date');

    getDialogOptions()?.onValueChange?.(CHANGE_EVENT, PICKED_DATE);
    getDialogOptions()?.onDismiss?.();

    expect(onChange).toHaveBeenLastCalledWith(PICKED_DATE);
    expect(onDone).toHaveBeenCalledTimes(1);
  });
});
