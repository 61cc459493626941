import { useTranslation } from 'react-i18next';
import { Card, Icon, Meter, Row, Text } from '@/components/common';
import { useProgress } from '@/hooks/useProgress';

export function LevelCard() {
  const { t } = useTranslation();
  const { level, earned, needed, streaks } = useProgress();
  const xp = t('common.xpOf', { earned, needed });
  const streak = t('common.days', { count: streaks.current });
  return (
    <Card>
      <Row spreads wraps>
        <Text variant="strong">
          {t('common.level', { level })}
          <Text variant="caption"> · {xp}</Text>
        </Text>
        <Row gap="xs" accessible role="group" aria-label={`${t('progress.currentStreak')}: ${streak}`}>
          <Icon name="local_fire_department" size={20} tone={streaks.current > 0 ? 'caution' : 'muted'} />
          <Text variant="strong">{streak}</Text>
        </Row>
      </Row>
      <Meter label={xp} value={earned} max={needed} />
    </Card>
  );
}
