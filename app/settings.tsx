import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, Screen, Scroll, Section, Text } from '@/components/common';
import { Preferences } from '@/components/settings/Preferences';
import { SyncStatus } from '@/components/settings/SyncStatus';
import { ThemePicker } from '@/components/settings/ThemePicker';
import { useDeleteAccount, useSignOut } from '@/hooks/useAccount';
import { usePorts } from '@/hooks/useRuntime';

export default function SettingsRoute() {
  const { t } = useTranslation();
  const { version, build } = usePorts().config;
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();

  return (
    <Screen title={t('settings.title')} exit="back">
      <Scroll>
        <Section title={t('settings.theme')}>
          <ThemePicker />
        </Section>
        <Preferences />
        <Section title={t('sync.title')}>
          <Card>
            <SyncStatus />
          </Card>
        </Section>
        <Section title={t('settings.data')}>
          <Card isList>
            <ListRow
              icon="upload_file"
              title={t('settings.import')}
              caption={t('settings.importHow')}
              onPress={() => router.navigate('/import')}
            />
            <ListRow
              icon="ios_share"
              title={t('settings.export')}
              caption={t('settings.exportHow')}
              onPress={() => router.navigate('/export')}
            />
          </Card>
        </Section>
        <Section title={t('settings.account')}>
          <Button
            look="outlined"
            icon="logout"
            label={t('settings.signOut')}
            isBusy={signOut.isPending}
            onPress={signOut.mutate}
          />
          <Button
            look="danger"
            icon="delete"
            label={t('settings.delete')}
            isBusy={deleteAccount.isPending}
            onPress={deleteAccount.mutate}
          />
        </Section>
        <Text variant="caption" align="center">
          {t('settings.version', { version, build })}
        </Text>
      </Scroll>
    </Screen>
  );
}
