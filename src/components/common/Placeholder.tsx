import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE, useTheme, type Tone } from '@/theme';
import type { IconName } from './glyphs';
import { Column } from './Layout';
import { RoundIcon } from './ListRow';
import { Text } from './Text';

interface PlaceholderProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Stands where content would be, when there is none or it failed. */
export function Placeholder({ icon, tone, title, message, children }: PlaceholderProps) {
  return (
    <Column gap="sm" style={styles.centered}>
      <RoundIcon name={icon} tone={tone} size={56} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text tone="muted" align="center">
        {message}
      </Text>
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

export function Loading() {
  const { t } = useTranslation();
  return (
    <Column style={styles.centered}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={useTheme().colors.primary} />
    </Column>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  actions: { minWidth: 200, maxWidth: '100%', marginTop: SPACE.sm },
});
