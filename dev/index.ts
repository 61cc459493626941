import '@expo/metro-runtime';
import { TextInput } from 'react-native';
import { probeOwnServer } from '@/lib/connectivity';
import { startApp } from '@/start';
import { version } from '../package.json';
import { API_URL } from './web/apiUrl';
import { DatePicker } from './web/DatePicker';
import { files } from './web/files';
import './web/hiddenScreens.css';
import { PhoneFrame } from './web/PhoneFrame';
import { storage, vault } from './web/storage';

// The bottom sheet calls currentlyFocusedInput, which react-native-web only has under its deprecated name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

probeOwnServer(API_URL);
startApp(
  {
    config: { apiUrl: API_URL, version, build: 'browser' },
    crashes: { report: (error, context) => console.info(`Crash report (${context}):`, error) },
    storage,
    vault,
    files,
    DatePicker,
  },
  PhoneFrame,
);
