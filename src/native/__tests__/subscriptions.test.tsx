import { Directory } from 'expo-file-system';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { useAppearanceStore } from '@/stores/appearanceStore';
import { useSessionStore } from '@/stores/sessionStore';
import { THEMES } from '@/theme';
import { deleteCachedFilesOnSignOut, syncSystemAppearance } from '../subscriptions';

jest.mock('expo-system-ui');
jest.mock('expo-file-system', () => {
  const actual = jest.requireActual('expo-file-system');
  return {
    ...actual,
    Directory: class extends actual.Directory {
      exists = true;
    },
  };
});

beforeEach(() => jest.clearAllMocks());

test("the system appearance follows the app's theme", () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  syncSystemAppearance();
  useAppearanceStore.setState({ theme: 'adventurer' });

  expect(setColorScheme.mock.calls).toEqual([['dark'], ['light']]);
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(THEMES.adventurer.colors.background);
});

describe('cached files', () => {
  const crashes = { report: jest.fn() };
  const deleteDirectory = jest.spyOn(Directory.prototype, 'delete');
  deleteCachedFilesOnSignOut(crashes);

  test('stay while a user is signed in', () => {
    useSessionStore.setState({ phase: 'signedIn' });

    expect(deleteDirectory).not.toHaveBeenCalled();
  });

  test('are deleted on sign-out', () => {
    useSessionStore.setState({ phase: 'signedOut' });

    expect(deleteDirectory.mock.contexts.map(({ name }) => name)).toEqual(['exports', 'DocumentPicker']);
  });

  test('that cannot be deleted are reported without failing the sign-out', () => {
    const error = new Error('Permission denied');
    deleteDirectory.mockImplementationOnce(() => {
      throw error;
    });
    useSessionStore.setState({ phase: 'signedOut' });

    expect(crashes.report).toHaveBeenCalledWith(error, 'storage');
  });
});
