import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { readConfig } from '../config';

jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.2.3', ios: { buildNumber: '7' }, android: { versionCode: 8 } },
}));

test("the config holds the server address, the version and this platform's build number", () => {
  Constants.expoConfig.extra = { apiUrl: 'http://192.0.2.1:8082' };

  expect(readConfig()).toEqual({
    apiUrl: 'http://192.0.2.1:8082',
    version: '1.2.3',
    build: Platform.select({ ios: '7', android: '8' }),
  });
});

test.each([undefined, '', 'api.example.com', 'localhost:8082'])(
  'the server address %p throws an error that names the setting',
  (apiUrl) => {
    Constants.expoConfig.extra = { apiUrl };

    expect(readConfig).toThrow('TICKQUILL_API_URL');
  },
);
