import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import '@/locales';
import { DatePicker } from '../DatePicker';

const VALUE = new Date(2026, 2, 4, 9, 30);
const SELECTED = new Date(2026, 2, 2, 15, 45);
const MAXIMUM = new Date(2026, 2, 5);

function renderPicker(mode = 'datetime') {
  const onChange = jest.fn();
  render(<DatePicker label="Opened" mode={mode} value={VALUE} maximumDate={MAXIMUM} onChange={onChange} />);
  return onChange;
}

if (Platform.OS === 'ios') {
  test('the native picker gets the mode, the value and the maximum', () => {
    renderPicker();

    expect(screen.getByLabelText('Opened').props).toMatchObject({
      mode: 'datetime',
      date: VALUE.getTime(),
      maximumDate: MAXIMUM.getTime(),
    });
  });

  test('a selection calls onChange', () => {
    const onChange = renderPicker();
    fireEvent(screen.getByLabelText('Opened'), 'change', { nativeEvent: { timestamp: SELECTED.getTime() } });

    expect(onChange.mock.calls).toEqual([[SELECTED]]);
  });

  test('dismissing the popover does not call onChange', () => {
    const onChange = renderPicker();
    fireEvent(screen.getByLabelText('Opened'), 'pickerDismiss');

    expect(onChange).not.toHaveBeenCalled();
  });
} else {
  describe.each([
    ['Date: Mar 4, 2026', NativeModules.RNCDatePicker, 'dateSetAction'],
    ['Time: 09:30', NativeModules.RNCTimePicker, 'timeSetAction'],
  ])('the field "%s"', (name, dialog, action) => {
    test('opens its dialog at the value and passes the selection to onChange', async () => {
      dialog.open.mockResolvedValue({ action, timestamp: SELECTED.getTime() });
      const onChange = renderPicker();
      await userEvent.press(screen.getByRole('button', { name }));

      expect(dialog.open.mock.lastCall[0].value).toBe(VALUE.getTime());
      expect(onChange.mock.calls).toEqual([[SELECTED]]);
    });

    test('does not call onChange when its dialog is dismissed', async () => {
      dialog.open.mockResolvedValue({ action: 'dismissedAction' });
      const onChange = renderPicker();
      await userEvent.press(screen.getByRole('button', { name }));

      expect(onChange).not.toHaveBeenCalled();
    });
  });

  test('date mode has no time field', () => {
    renderPicker('date');

    expect(screen.getByRole('button')).toHaveAccessibleName('Date: Mar 4, 2026');
  });
}
