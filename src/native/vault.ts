import * as SecureStore from 'expo-secure-store';
import type { TokenVault } from '@/lib/ports';

const KEY = 'tickquill.session';

// Kept out of backups, so that a session never moves to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: TokenVault = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (secret) => SecureStore.setItemAsync(KEY, secret, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
