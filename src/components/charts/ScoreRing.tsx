import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/common';
import { DASH } from '@/lib/numbers';
import { ROUND, useTheme, type Tone } from '@/theme';

const SIZE = 68;
const STROKE = 6;
const RADIUS = (SIZE - STROKE) / 2;
const ROUND_TRIP = 2 * Math.PI * RADIUS;

export function ScoreRing({ score }: { score: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const circle = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE, fill: 'none' };
  return (
    <View
      accessible
      role="img"
      aria-label={t('trade.score', { score })}
      style={[styles.centered, styles.ring]}
    >
      <Svg width={SIZE} height={SIZE} style={styles.arc}>
        <Circle {...circle} stroke={colors.field} />
        <Circle
          {...circle}
          stroke={colors[scoreTone(score)]}
          strokeLinecap="round"
          strokeDasharray={[(ROUND_TRIP * score) / 100, ROUND_TRIP]}
        />
      </Svg>
      <Text variant="figure" allowFontScaling={false} style={styles.figure}>
        {score}
      </Text>
    </View>
  );
}

export function ScoreBadge({ score }: { score: number | null }) {
  const tone = scoreTone(score);
  return (
    <View style={[styles.centered, styles.badge, { borderColor: useTheme().colors[tone] }]}>
      <Text variant="label" tone={tone} allowFontScaling={false}>
        {score ?? DASH}
      </Text>
    </View>
  );
}

function scoreTone(score: number | null): Tone {
  if (score === null) return 'muted';
  return score >= 70 ? 'gain' : score >= 40 ? 'caution' : 'loss';
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: { width: SIZE, height: SIZE },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  figure: { fontSize: 23, lineHeight: 28 },
  badge: { width: 32, height: 32, borderRadius: ROUND, borderWidth: 1 },
});
