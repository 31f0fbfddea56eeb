import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {setPlatform} from '../../../test/support/setPlatform';
import type {DateTimePickerProps} from '../Device';
import {DateTimePicker} from './DateTimePicker';

jest.mock('react-native-localize', () => ({uses24HourClock: () => true}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'RNDateTimePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

function renderPicker(overrides: Partial<DateTimePickerProps> = {}) {
  const props: DateTimePickerProps = {
    mode: 'date',
    value: '2027-01-08',
    accessibilityLabel: 'Date seen',
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
  render(<DateTimePicker {...props} />);
  return props;
}

describe('on iOS', () => {
  beforeEach(() => setPlatform('ios'));

  test.each([
    ['date', '2027-01-08', '2027-01-03'],
    ['time', '20:00', '00:30'],
  ])('a picked %s is reported in local time', (mode, value, expected) => {
    const {onChange} = renderPicker({mode, value});

    fireEvent(
      screen.getByLabelText('Date seen'),
      'valueChange',
      {},
      new Date(2027, 0, 3, 0, 30),
    );

    expect(onChange).toHaveBeenLastCalledWith(expected);
  });

  test('the value that the picker opens on is selected', () => {
    expect(renderPicker().onChange).toHaveBeenCalledWith('2027-01-08');
  });
});

describe('on Android', () => {
  const getDialog = () =>
    jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

  beforeEach(() => setPlatform('android'));

  test('the limits include their own days', () => {
    renderPicker({minimumDate: '2027-01-08', maximumDate: '2027-01-08'});

    expect(getDialog()).toMatchObject({
      minimumDate: new Date(2027, 0, 8),
      maximumDate: new Date(2027, 0, 8, 23, 59),
    });
  });

  test('confirming reports the date and closes', () => {
    const {onChange, onClose} = renderPicker();

    getDialog().onValueChange({}, new Date(2027, 0, 3, 23, 30));

    expect(onChange).toHaveBeenCalledWith('2027-01-03');
    expect(onClose).toHaveBeenCalled();
  });

  test.each(['onDismiss', 'onError'])(
    '%s closes without a change',
    callbackName => {
      const {onChange, onClose} = renderPicker();

      getDialog()[callbackName]();

      expect(onChange).not.toHaveBeenCalled();
      expect(onClose).toHaveBeenCalled();
    },
  );

  test('a render with new callbacks does not reopen the dialog', () => {
    const props = renderPicker();

    screen.rerender(<DateTimePicker {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
