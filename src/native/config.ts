import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { AppConfig } from '@/lib/ports';

const extraSchema = z.object({
  apiUrl: z.url('This build has no server address: set TICKQUILL_API_URL and build it again'),
  bugsnagKey: z.string().optional(),
});

/** What app.config.ts put into this build. */
export function readConfig(): AppConfig & { bugsnagKey?: string } {
  const { version = '', ios, android, extra } = Constants.expoConfig ?? {};
  const build = String((Platform.OS === 'ios' ? ios?.buildNumber : android?.versionCode) ?? '');
  return { ...extraSchema.parse(extra), version, build };
}
