import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { STREAK_BONUS_DAYS } from '@domain/progress/streak';
import { XP_AMOUNTS } from '@domain/progress/xp';
import { shiftDay } from '@domain/time/days';
import type { Day } from '@domain/time/zone';
import { Card, Column, Icon, Meter, RoundIcon, Row, Stat, Stats, Text } from '@/components/common';
import { useToday } from '@/hooks/useJournal';
import { useProgress } from '@/hooks/useProgress';
import { formatDayAs } from '@/lib/dates';
import { ROUND, SPACE, themedStyles, tint } from '@/theme';

const DAYS_DRAWN = 14;

export function ProgressCards() {
  const { t } = useTranslation();
  const { xp, level, earned, needed, streaks, journalDays } = useProgress();
  const within = t('common.xpOf', { earned, needed });
  return (
    <>
      <Card>
        <Row gap="md">
          <RoundIcon name="military_tech" size={60} />
          <Column fills>
            <Text variant="overline">{t('progress.total', { xp })}</Text>
            <Text variant="display" allowFontScaling={false}>
              {t('common.level', { level })}
            </Text>
          </Column>
        </Row>
        <Meter label={within} value={earned} max={needed} />
        <Row spreads wraps>
          <Text variant="caption">{within}</Text>
          <Text variant="caption">{t('progress.toNext', { xp: needed - earned, level: level + 1 })}</Text>
        </Row>
      </Card>
      <Card>
        <Stats>
          <Stat label={t('progress.currentStreak')} value={t('common.days', { count: streaks.current })} />
          <Stat label={t('progress.longestStreak')} value={t('common.days', { count: streaks.longest })} />
        </Stats>
        <RecentDays journalDays={journalDays} />
        <Text variant="caption">
          {t('progress.streakHow', { days: STREAK_BONUS_DAYS, xp: XP_AMOUNTS.streak_bonus })}
        </Text>
      </Card>
    </>
  );
}

function RecentDays({ journalDays }: { journalDays: readonly Day[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const days = Array.from({ length: DAYS_DRAWN }, (_, index) => shiftDay(today, index + 1 - DAYS_DRAWN));
  const kept = days.filter((day) => journalDays.includes(day));
  return (
    <View
      accessible
      role="img"
      aria-label={t('progress.recentDays', { kept: kept.length, days: DAYS_DRAWN })}
      style={styles.grid}
    >
      {days.slice(0, 7).map((day) => (
        <Text key={day} variant="caption" align="center" allowFontScaling={false} style={styles.cell}>
          {formatDayAs(day, 'EEEEE')}
        </Text>
      ))}
      {days.map((day) => (
        <View key={day} style={styles.cell}>
          <View style={[styles.day, kept.includes(day) && styles.kept, day === today && styles.today]}>
            {kept.includes(day) ? (
              <Icon name="local_fire_department" size={18} tone="caution" />
            ) : (
              <Text variant="caption" allowFontScaling={false}>
                {formatDayAs(day, 'd')}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm },
  cell: { width: '14.28%', alignItems: 'center' },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderRadius: ROUND,
    backgroundColor: colors.field,
  },
  kept: { backgroundColor: tint(colors.caution, 0.2) },
  today: { borderWidth: 1.5, borderColor: colors.primary },
}));
