import AsyncStorage from '@react-native-async-storage/async-storage';
import { probeOwnServer } from '@/lib/connectivity';
import { readConfig } from '@/native/config';
import { startCrashReports } from '@/native/crashReports';
import { DatePicker } from '@/native/DatePicker';
import { files } from '@/native/files';
import { deleteCachedFilesOnSignOut, syncSystemAppearance } from '@/native/subscriptions';
import { vault } from '@/native/vault';
import { startApp } from '@/start';

const { bugsnagKey, ...config } = readConfig();

probeOwnServer(config.apiUrl);
const crashes = startCrashReports(bugsnagKey, config);
syncSystemAppearance();
deleteCachedFilesOnSignOut(crashes);
startApp({ config, storage: AsyncStorage, vault, files, DatePicker, crashes });
