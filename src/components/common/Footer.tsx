import type { ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, themedStyles } from '@/theme';

/** The bar with a screen's main action. It rides on top of the keyboard. */
export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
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
