import { fireEvent, render, screen } from '@testing-library/react-native';
import { TimePicker } from './TimePicker';

function renderPicker(minuteOfDay) {
  const onChange = jest.fn();
  render(<TimePicker minuteOfDay={minuteOfDay} onChange={onChange} accessibilityLabel="Start" />);
  return { picker: screen.getByLabelText('Start'), onChange };
}

test.each([
  [0, '00:00'],
  [510, '08:30'],
  [1439, '23:59'],
])('shows minute %d as %s in UTC', (minuteOfDay, expectedTime) => {
  const { picker } = renderPicker(minuteOfDay);

  expect(picker.props.timeZoneName).toBe('UTC');
  expect(new Date(picker.props.date).toISOString().slice(11, 16)).toBe(expectedTime);
});

test('passes midnight as a non-zero date, because the native view skips 0', () => {
  expect(renderPicker(0).picker.props.date).not.toBe(0);
});

test('reports the chosen minute of the day', () => {
  const { picker, onChange } = renderPicker(510);

  fireEvent(picker, 'change', { nativeEvent: { timestamp: Date.UTC(2001, 0, 1, 22, 15) } });

  expect(onChange.mock.calls).toEqual([[1335]]);
});

test('reports nothing when the wheel is dismissed', () => {
  const { picker, onChange } = renderPicker(510);

  fireEvent(picker, 'pickerDismiss');

  expect(onChange).not.toHaveBeenCalled();
});
