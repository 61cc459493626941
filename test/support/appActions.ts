import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, DeviceEventEmitter, type AppStateStatus } from 'react-native';

const SETTLE_MS = 50;

/** Runs the fake timers and every promise that they resolve, so no test waits on real time. */
export async function advanceTime(durationMs = SETTLE_MS): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Effects run when `act` exits, and may start timers of their own.
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function fillFields(textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    // The entry and the exit repeat some labels; the entry comes first.
    fireEvent.changeText(screen.getAllByLabelText(label)[0], text);
  }
  await advanceTime();
}

export async function openRoute(path: string): Promise<void> {
  act(() => router.navigate(path));
  await advanceTime();
}

export async function pressHardwareBack(): Promise<void> {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  act(() => {
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (event === 'change') listener(state);
    }
  });
  await advanceTime();
}

/** Opens the form from the Dashboard and fills in 100 AAPL bought at 50 and sold at 55, with 2 in fees. */
export async function fillStockTrade(): Promise<void> {
  await pressControl('Log trade');
  await fillFields({ Ticker: 'AAPL', Shares: '100', 'Entry price': '50', Fees: '2', 'Exit price': '55' });
}

export async function logStockTrade(): Promise<void> {
  await fillStockTrade();
  await pressControl('Save');
}
