import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text } from '@/components/common';
import { dotted } from '@/lib/lists';
import { useOverlayStore } from '@/stores/overlayStore';
import { ROUND, SPACE, themedStyles, tint } from '@/theme';

const SHOWN_MS = 2200;

/** A pill for XP just earned. Reanimated leaves its entrance out when the phone asks for reduced motion. */
export function Reward() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const reward = useOverlayStore((overlays) => overlays.reward);
  const message =
    reward && dotted(t('common.xpGain', reward), reward.level !== null && t('common.levelReached', reward));

  useEffect(() => {
    if (!reward || !message) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => useOverlayStore.setState({ reward: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [reward, message]);

  if (!reward) return null;
  return (
    <View style={[styles.place, { top: top + SPACE.md }]}>
      <Animated.View role="status" entering={FadeInUp} style={styles.pill}>
        <Icon name={reward.level === null ? 'bolt' : 'military_tech'} size={20} tone="onPrimary" />
        <Text variant="strong" tone="onPrimary">
          {message}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  place: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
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
