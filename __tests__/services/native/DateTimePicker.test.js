import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform, Text} from 'react-native';
import {MD3DarkTheme, ThemeProvider} from 'react-native-paper';

import {DateTimePicker} from '../../../services/native/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemDateTimePicker',
  DateTimePickerAndroid: {open: jest.fn()},
}));
jest.mock('react-native-localize', () => ({uses24HourClock: () => true}));

function pressField() {
  fireEvent.press(screen.getByRole('button', {name: 'Reminder'}));
}

function openPicker(props) {
  const onChange = jest.fn();
  render(
    <ThemeProvider theme={MD3DarkTheme}>
      <DateTimePicker
        accessibilityLabel="Reminder"
        onChange={onChange}
        testID="reminder"
        {...props}>
        <Text>Field</Text>
      </DateTimePicker>
    </ThemeProvider>,
  );
  pressField();
  return {onChange};
}

describe('on iOS', () => {
  const queryPicker = () => screen.queryByTestId('reminder.picker');

  test('a second press collapses the picker', () => {
    openPicker({mode: 'time', value: '07:00'});

    pressField();

    expect(queryPicker()).toBeNull();
  });

  test('the picker follows the app theme', () => {
    openPicker({mode: 'time', value: '07:00'});

    expect(queryPicker().props.themeVariant).toBe('dark');
  });

  test('the picker receives the value and limits as local dates', () => {
    openPicker({
      mode: 'date',
      value: '2026-10-25',
      minimumDate: '2026-10-01',
      maximumDate: '2026-10-31',
    });

    expect(queryPicker().props).toMatchObject({
      value: new Date(2026, 9, 25, 12),
      minimumDate: new Date(2026, 9, 1, 12),
      maximumDate: new Date(2026, 9, 31, 12),
    });
  });

  test('selecting a date calls onChange with YYYY-MM-DD', () => {
    const {onChange} = openPicker({mode: 'date', value: '2026-10-25'});

    fireEvent(queryPicker(), 'valueChange', {}, new Date(2027, 0, 5, 23, 30));

    expect(onChange.mock.calls).toEqual([['2027-01-05']]);
  });

  test('opening an empty field selects the initial date', () => {
    const {onChange} = openPicker({
      mode: 'date',
      value: null,
      minimumDate: '2026-10-01',
    });

    expect(onChange).toHaveBeenCalledWith('2026-10-01');
  });
});

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => jest.restoreAllMocks());

  test('the dialog opens at the value', () => {
    openPicker({mode: 'time', value: '02:30'});

    expect(getDialogOptions().value.toTimeString()).toMatch(/^02:30/);
  });

  test('the dialog follows the 24-hour setting', () => {
    openPicker({mode: 'time', value: '07:00'});

    expect(getDialogOptions().is24Hour).toBe(true);
  });

  test('confirming a time calls onChange with HH:mm', () => {
    const {onChange} = openPicker({mode: 'time', value: '07:00'});

    getDialogOptions().onValueChange({}, new Date(2027, 0, 15, 6, 5));

    expect(onChange.mock.calls).toEqual([['06:05']]);
  });
});
