import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { renderRegisteredApp } from '../../test/support/app';

jest.mock('expo-splash-screen');

const getFirstCallOrder = (mockFunction) => mockFunction.mock.invocationCallOrder[0];

// The entry is a module with side effects, so it runs once and all its checks share this test.
test('the production entry configures NetInfo, then shows Sign-in and hides the splash', async () => {
  jest.requireActual('../../index');

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://api.invalid/health');
  expect(getFirstCallOrder(NetInfo.configure)).toBeLessThan(getFirstCallOrder(NetInfo.fetch));
  expect(getFirstCallOrder(NetInfo.configure)).toBeLessThan(getFirstCallOrder(NetInfo.addEventListener));
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await renderRegisteredApp();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});
