import { useTranslation } from 'react-i18next';
import { Modal, ScrollView } from 'react-native';
import { Button, Card, Text } from '@/components/common';
import { useOverlayStore } from '@/stores/overlayStore';
import { SPACE, themedStyles, tint } from '@/theme';

/** Shows the question that `confirm` asked. */
export function Dialog() {
  const { t } = useTranslation();
  const styles = useStyles();
  const question = useOverlayStore((overlays) => overlays.question);
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive, answer } = question;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centered}>
        <Card style={styles.card}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text tone="muted">{message}</Text>
          <Button
            look={isDestructive ? 'danger' : 'filled'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
          <Button look="outlined" label={cancelLabel} onPress={() => answer(false)} />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { backgroundColor: tint(colors.scrim, 0.6) },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
  card: { width: '100%', maxWidth: 340, padding: SPACE.xl },
}));
