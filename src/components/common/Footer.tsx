import { useEffect, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { showToast } from '@/stores/overlayStore';
import { SPACE, themedStyles } from '@/theme';

/** The bar with a screen's main action. It stays above the keyboard. */
export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  // A toast from the previous screen would cover the footer.
  useEffect(() => showToast(null), []);

  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.bar, { paddingBottom: SPACE.md + bottom }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.lg,
    backgroundColor: colors.card,
    borderTopColor: colors.outline,
    borderTopWidth: 1,
  },
}));
