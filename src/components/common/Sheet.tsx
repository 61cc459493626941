import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '@/hooks/useBackButton';
import { useOverlayStore } from '@/stores/overlayStore';
import { ROUND, SPACE, themedStyles } from '@/theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SheetProps {
  title: string;
  /** Keeps a swipe or a tap outside from closing it, so that `onClose` can ask first. */
  isPinned?: boolean;
  /** Stays visible below the scrolling content. A sheet with a footer takes the full height. */
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** Tells a text input that it has to move its sheet with the keyboard. */
export const InSheet = createContext(false);

const ANIMATION_CONFIG = { duration: 220 };
const FULL_HEIGHT = ['100%'];

/** A bottom sheet, open for as long as it is mounted. Its children render outside the screen's contexts. */
export function Sheet({ title, isPinned, footer, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);

  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
    countOpenSheets(1);
    return () => countOpenSheets(-1);
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      // A sheet still slides away after it is unmounted, and must not then close the one that replaced it.
      onDismiss={() => modal.current && onClose()}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={top + SPACE.lg}
      animationConfigs={ANIMATION_CONFIG}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      enablePanDownToClose={!isPinned}
      backdropComponent={isPinned ? FixedBackdrop : Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      enableDynamicSizing={!footer}
      snapPoints={footer ? FULL_HEIGHT : undefined}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-label={title}
          gap="md"
          style={[styles.content, { paddingBottom: SPACE.lg + (footer ? 0 : bottom) }]}
        >
          <Row spreads style={styles.header}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.dismiss')} onPress={onClose} />
          </Row>
          <InSheet value>{children}</InSheet>
        </Column>
      </BottomSheetScrollView>
      {footer && <View style={[styles.footer, { paddingBottom: SPACE.md + bottom }]}>{footer}</View>}
    </BottomSheetModal>
  );
}

function FixedBackdrop(props: BottomSheetBackdropProps) {
  return <Backdrop {...props} pressBehavior="none" />;
}

function Backdrop(props: ComponentProps<typeof BottomSheetBackdrop>) {
  return (
    <View aria-hidden pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole="none"
        appearsOnIndex={0}
        disappearsOnIndex={-1}
      />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

function countOpenSheets(change: number): void {
  useOverlayStore.setState(({ openSheets }) => ({ openSheets: openSheets + change }));
}

const useStyles = themedStyles(({ colors, radius }) => ({
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.card * 1.5,
    borderTopRightRadius: radius.card * 1.5,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACE.sm,
    marginBottom: SPACE.xs,
    borderRadius: ROUND,
    backgroundColor: colors.outline,
  },
  header: { marginRight: -SPACE.sm, marginBottom: -SPACE.xs },
  content: { paddingHorizontal: SPACE.lg },
  footer: {
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderTopColor: colors.outline,
    borderTopWidth: 1,
  },
}));
