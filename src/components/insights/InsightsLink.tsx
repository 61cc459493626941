import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/common';

export function InsightsLink() {
  const { t } = useTranslation();
  return (
    <Card isList>
      <ListRow
        icon="psychology"
        title={t('insights.title')}
        caption={t('insights.pitch')}
        onPress={() => router.navigate('/insights')}
      />
    </Card>
  );
}
