import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/theme';

/** Room between the caret and the keyboard, for a footer and the field's error. */
const KEYBOARD_CLEARANCE = 136;

/** A screen's scrolling body. It keeps the focused field clear of the keyboard. */
export function Scroll({ children }: { children: ReactNode }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, usePagePadding()]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Keeps content clear of the page's sides, the home bar and the raised add button. */
export function usePagePadding() {
  return { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xxl + useSafeAreaInsets().bottom };
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACE.md } });
