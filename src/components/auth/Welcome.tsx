import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Footer, ListRow, Notice, Screen, Scroll, Text } from '@/components/common';
import { useSessionStore } from '@/stores/sessionStore';
import { SPACE } from '@/theme';
import { Logo } from './Logo';

const PROMISES = [
  { key: 'exact', icon: 'stacks' },
  { key: 'critique', icon: 'auto_awesome' },
  { key: 'offline', icon: 'cloud_done' },
] as const;

export function Welcome({ onStart }: { onStart(): void }) {
  const { t } = useTranslation();
  const notice = useSessionStore((state) => (state.phase === 'signedOut' ? state.notice : null));
  return (
    <Screen>
      <Scroll>
        <Column gap="lg" style={styles.body}>
          <Column gap="xs" style={styles.brand}>
            <Logo size={80} />
            <Text role="heading" variant="title" style={styles.name}>
              {t('common.appName')}
            </Text>
            <Text tone="muted" align="center">
              {t('auth.tagline')}
            </Text>
          </Column>
          <Column>
            {PROMISES.map(({ key, icon }) => (
              <ListRow key={key} icon={icon} title={t(`auth.${key}`)} caption={t(`auth.${key}Detail`)} />
            ))}
          </Column>
        </Column>
      </Scroll>
      <Footer>
        {notice && <Notice tone="caution" message={t(`auth.${notice}`)} />}
        <Button label={t('auth.signIn')} onPress={onStart} />
        <Text variant="caption" align="center">
          {t('auth.how')}
        </Text>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACE.xl, paddingHorizontal: SPACE.sm },
  brand: { alignItems: 'center' },
  name: { fontSize: 32, lineHeight: 40 },
});
