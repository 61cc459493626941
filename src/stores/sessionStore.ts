import { create } from 'zustand';
import type { AccountState } from '@/account/types';

export const useSessionStore = create<AccountState>(() => ({ phase: 'starting' }));
