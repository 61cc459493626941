import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { AppConfig } from '@/lib/ports';

const extraSchema = z.object({
  apiUrl: z.url({
    protocol: /^https?$/,
    error: 'TICKQUILL_API_URL must be an http or https URL at build time',
  }),
  bugsnagKey: z.string().optional(),
});

/** What app.config.ts put into this build. */
export function readConfig(): AppConfig & { bugsnagKey?: string } {
  const { version = '', ios, android, extra } = Constants.expoConfig ?? {};
  const build = String((Platform.OS === 'ios' ? ios?.buildNumber : android?.versionCode) ?? '');
  return { ...extraSchema.parse(extra), version, build };
}
