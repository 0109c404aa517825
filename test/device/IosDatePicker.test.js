import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, View } from 'react-native';
import IosDatePicker from '../../device/IosDatePicker';

const INITIAL_DATE = new Date(2026, 5, 12);
const SELECTED_DATE = new Date(2026, 5, 10);

function Sheet({ onConfirm, children }) {
  return (
    <View>
      {children}
      <Button title="Done" onPress={onConfirm} />
    </View>
  );
}

function renderPicker(mode = 'date') {
  const onSelect = jest.fn();
  render(
    <IosDatePicker
      mode={mode}
      value={INITIAL_DATE}
      onSelect={onSelect}
      Sheet={Sheet}
    />,
  );
  return { onSelect, picker: screen.UNSAFE_getByType(DateTimePicker) };
}

test('a change alone selects nothing', () => {
  const { onSelect, picker } = renderPicker();

  fireEvent(picker, 'valueChange', { nativeEvent: {} }, SELECTED_DATE);

  expect(onSelect).not.toHaveBeenCalled();
});

test('Done selects the changed date', () => {
  const { onSelect, picker } = renderPicker();
  fireEvent(picker, 'valueChange', { nativeEvent: {} }, SELECTED_DATE);

  fireEvent.press(screen.getByText('Done'));

  expect(onSelect).toHaveBeenCalledWith(SELECTED_DATE);
});

test('Done without a change selects the initial date', () => {
  const { onSelect } = renderPicker();

  fireEvent.press(screen.getByText('Done'));

  expect(onSelect).toHaveBeenCalledWith(INITIAL_DATE);
});

test.each([
  ['date', 'inline'],
  ['time', 'spinner'],
])('the %s mode uses the %s display', (mode, display) => {
  expect(renderPicker(mode).picker.props).toMatchObject({ mode, display });
});
