import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Column, IconButton, Text } from '@/components/common';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { showToast, useOverlayStore } from '@/stores/overlayStore';
import { SPACE, themedStyles, tint } from '@/theme';

const DURATION_MS = 10_000;

export function Toast() {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useOverlayStore((overlays) => overlays.toast);

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => showToast(null), DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, isError, action } = toast;

  function runAction() {
    showToast(null);
    action?.onPress();
  }

  return (
    <View role={isError ? 'alert' : 'status'} style={styles.toast}>
      <Column fills>
        <Text tone={isError ? 'loss' : 'text'}>{message}</Text>
      </Column>
      {action && <Button look="plain" label={action.label} onPress={runAction} />}
      <IconButton icon="close" label={t('common.dismiss')} onPress={() => showToast(null)} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.xs,
    paddingLeft: SPACE.lg,
    backgroundColor: colors.field,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radius.control,
    boxShadow: `0 4px 16px ${tint(colors.scrim, 0.35)}`,
  },
}));
