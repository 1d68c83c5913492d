import { fireEvent, render, screen } from '@testing-library/react-native';

import { systemClock } from './clock';
import { nativeDateTimePicker } from './dateTimePicker';

function renderPicker(props) {
  render(<nativeDateTimePicker.Input label="When" {...props} />);
  return screen.getByLabelText('When');
}

// The system's zone differs from the JavaScript runtime's, as it does after travel.
beforeEach(() => jest.spyOn(systemClock, 'getTimezone').mockReturnValue('Pacific/Kiritimati'));

test("a date opens at noon in the system's time zone", () => {
  const picker = renderPicker({ mode: 'date', value: '2027-01-13' });
  expect(picker.props.value).toEqual(new Date('2027-01-13T12:00+14:00'));
});

test.each([
  ['date', '2027-01-13', '2027-01-20'],
  ['time', '07:00', '08:30'],
])("a picked %s is read in the system's time zone", (mode, value, expectedValue) => {
  const onChange = jest.fn();
  fireEvent(renderPicker({ mode, value, onChange }), 'valueChange', {}, new Date('2027-01-20T08:30+14:00'));
  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
