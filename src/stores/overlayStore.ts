import { create } from 'zustand';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

interface Overlays {
  question: (Question & { answer(isConfirmed: boolean): void }) | null;
  toast: Toast | null;
  /** XP just earned, and the level if it reached a new one. */
  reward: { xp: number; level: number | null } | null;
  openSheets: number;
}

export const useOverlayStore = create<Overlays>(() => ({
  question: null,
  toast: null,
  reward: null,
  openSheets: 0,
}));

/** Asks in a dialog, and resolves to whether the user confirmed. */
export function confirm(question: Question): Promise<boolean> {
  useOverlayStore.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (isConfirmed: boolean) => {
      useOverlayStore.setState({ question: null });
      resolve(isConfirmed);
    };
    useOverlayStore.setState({ question: { ...question, answer } });
  });
}

export function showToast(toast: Toast | null): void {
  useOverlayStore.setState({ toast });
}
