import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Amount } from '@domain/money/decimal';
import { daysBetween, shiftDay, weekdayOf } from '@domain/time/days';
import type { DayRange } from '@domain/time/periods';
import type { Day } from '@domain/time/zone';
import { Text, Touchable } from '@/components/common';
import { useToday } from '@/hooks/useJournal';
import { useMoney } from '@/hooks/useMoney';
import { formatLongDay, formatWeekday } from '@/lib/dates';
import { formatCompact, toneOf } from '@/lib/numbers';
import { themedStyles, tint, useTheme } from '@/theme';

interface MonthGridProps {
  month: DayRange;
  totals: ReadonlyMap<Day, Amount>;
  chosen: Day | null;
  onChoose(day: Day): void;
}

const WEEK = [0, 1, 2, 3, 4, 5, 6];

export function MonthGrid({ month, totals, chosen, onChoose }: MonthGridProps) {
  const styles = useStyles();
  const monday = shiftDay(month.from, -weekdayOf(month.from));
  const weeks = Math.ceil((daysBetween(monday, month.to) + 1) / WEEK.length);
  return (
    <View>
      <View aria-hidden style={styles.week}>
        {WEEK.map((weekday) => (
          <Text key={weekday} variant="caption" align="center" allowFontScaling={false} style={styles.cell}>
            {formatWeekday(weekday, 'EEEEE')}
          </Text>
        ))}
      </View>
      {Array.from({ length: weeks }, (_, week) => (
        <View key={week} style={styles.week}>
          {WEEK.map((weekday) => {
            const day = shiftDay(monday, week * WEEK.length + weekday);
            if (day < month.from || day > month.to) return <View key={weekday} style={styles.cell} />;
            return (
              <DayCell
                key={weekday}
                day={day}
                total={totals.get(day)}
                isChosen={day === chosen}
                onPress={() => onChoose(day)}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
}

function DayCell({
  day,
  total,
  isChosen,
  onPress,
}: {
  day: Day;
  total?: Amount;
  isChosen: boolean;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const money = useMoney();
  const isToday = useToday() === day;
  const hasTotal = total !== undefined;
  const tone = toneOf(total ?? null);
  return (
    <Touchable
      aria-label={`${formatLongDay(day)}: ${hasTotal ? money.pnl(total) : t('journal.nothingClosed')}`}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.day,
          hasTotal && { backgroundColor: tint(colors[tone], 0.14) },
          isChosen && styles.chosen,
        ]}
      >
        <Text
          variant={isToday ? 'strong' : 'body'}
          tone={isToday ? 'primary' : hasTotal ? 'text' : 'muted'}
          allowFontScaling={false}
        >
          {Number(day.slice(8))}
        </Text>
        {hasTotal && (
          <Text variant="tiny" tone={tone} allowFontScaling={false} numberOfLines={1}>
            {formatCompact(total)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  week: { flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0, padding: 2 },
  day: {
    alignItems: 'center',
    height: 46,
    paddingTop: 4,
    borderRadius: radius.control * 0.75,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.primary },
}));
