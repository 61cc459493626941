import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { ComponentType } from 'react';

export type KeyValueStore = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'setItem' | 'removeItem' | 'multiGet' | 'multiRemove'
>;

/** Holds one secret: the session. */
export interface TokenVault {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface CrashReporter {
  report(error: unknown, context: 'sync' | 'storage' | 'render' | 'import'): void;
}

export interface PickedFile {
  name: string;
  /** In bytes, known before the file is read. */
  size: number;
  text(): Promise<string>;
}

export interface Files {
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  share(file: { name: string; mimeType: string; text: string }): Promise<void>;
}

export interface DatePickerProps {
  label: string;
  mode: 'date' | 'datetime';
  value: Date;
  maximumDate?: Date;
  onChange(value: Date): void;
}

export interface AppConfig {
  apiUrl: string;
  version: string;
  build: string;
}

/** What differs between a phone and a browser or a test. An entry point hands these in. */
export interface Ports {
  config: AppConfig;
  storage: KeyValueStore;
  vault: TokenVault;
  crashes: CrashReporter;
  files: Files;
  DatePicker: ComponentType<DatePickerProps>;
}
