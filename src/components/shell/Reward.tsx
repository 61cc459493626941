import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Icon, Text } from '@/components/common';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { dotted } from '@/lib/lists';
import { useOverlayStore } from '@/stores/overlayStore';
import { ROUND, SPACE, themedStyles, tint } from '@/theme';

const DURATION_MS = 2200;

/** A pill for XP just earned. Reanimated leaves its entrance out when the phone asks for reduced motion. */
export function Reward() {
  const { t } = useTranslation();
  const styles = useStyles();
  const reward = useOverlayStore((overlays) => overlays.reward);
  const message =
    reward && dotted(t('common.xpGain', reward), reward.level !== null && t('common.levelReached', reward));

  useAnnouncement(message);
  useEffect(() => {
    if (!reward) return;
    const timer = setTimeout(() => useOverlayStore.setState({ reward: null }), DURATION_MS);
    return () => clearTimeout(timer);
  }, [reward]);

  if (!reward) return null;
  return (
    <Animated.View role="status" entering={FadeInDown} style={styles.pill}>
      <Icon name={reward.level === null ? 'bolt' : 'military_tech'} size={20} tone="onPrimary" />
      <Text variant="strong" tone="onPrimary">
        {message}
      </Text>
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pill: {
    alignSelf: 'center',
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: ROUND,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 16px ${tint(colors.scrim, 0.35)}`,
  },
}));
