import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import AndroidDatePicker from '../../device/AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date(2026, 5, 10);
const DATES = {
  value: new Date(2026, 5, 12),
  minimumDate: new Date(2026, 5, 1),
  maximumDate: new Date(2026, 5, 15),
};

const createPicker = props => (
  <AndroidDatePicker mode="date" {...DATES} {...props} />
);
const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

test('mounting opens the dialog with the value and the limits', () => {
  render(createPicker());

  expect(getDialogOptions()).toMatchObject({ mode: 'date', ...DATES });
});

test('a render with new props does not reopen the dialog', () => {
  render(createPicker({ onSelect: jest.fn() }));

  screen.rerender(createPicker({ onSelect: jest.fn(), value: SELECTED_DATE }));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('a change of mode opens the dialog of that mode', () => {
  render(createPicker());

  screen.rerender(createPicker({ mode: 'time', value: SELECTED_DATE }));

  expect(getDialogOptions()).toMatchObject({
    mode: 'time',
    value: SELECTED_DATE,
  });
});

test('the selected date goes to the latest onSelect', () => {
  const onSelect = jest.fn();
  render(createPicker({ onSelect: jest.fn() }));
  screen.rerender(createPicker({ onSelect }));

  getDialogOptions().onValueChange({ nativeEvent: {} }, SELECTED_DATE);

  expect(onSelect).toHaveBeenCalledWith(SELECTED_DATE);
});

test.each(['onDismiss', 'onError'])(
  '%s of the dialog dismisses the picker',
  callbackName => {
    const onDismiss = jest.fn();
    render(createPicker({ onDismiss }));

    getDialogOptions()[callbackName]();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  },
);

test('unmounting closes the dialog', () => {
  render(createPicker());

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
