import { ImpactFeedbackStyle, impactAsync, notificationAsync } from 'expo-haptics';
import { useCallback, useMemo } from 'react';
import { streaksOf } from '@domain/progress/streak';
import { levelOf, type XpEvent } from '@domain/progress/xp';
import { useOverlayStore } from '@/stores/overlayStore';
import { useJournal, useToday } from './useJournal';
import { useSession } from './useSession';

export function useProgress() {
  const xp = useJournal((snapshot) => snapshot.xp);
  const journalDays = useJournal((snapshot) => snapshot.journalDays);
  const today = useToday();
  const streaks = useMemo(() => streaksOf(journalDays, today), [journalDays, today]);
  return { xp, journalDays, streaks, ...levelOf(xp) };
}

/** Gives brief feedback for XP that this user has just earned on this device. */
export function useCelebrate(): (earned: readonly Pick<XpEvent, 'amount'>[]) => void {
  const { journal } = useSession();
  return useCallback(
    (earned) => {
      const xp = earned.reduce((total, { amount }) => total + amount, 0);
      if (xp === 0) return;
      const total = journal.snapshot().xp;
      const { level } = levelOf(total);
      const isNewLevel = level > levelOf(total - xp).level;
      useOverlayStore.setState({ reward: { xp, level: isNewLevel ? level : null } });
      void (isNewLevel ? notificationAsync() : impactAsync(ImpactFeedbackStyle.Light));
    },
    [journal],
  );
}
