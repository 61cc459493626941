import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { ROUND, SPACE, themedStyles, tint, useTheme, type Tone } from '@/theme';
import type { IconName } from './glyphs';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  caption?: string;
  /** Extends the caption under `value`, as on a narrow screen. */
  hasLongCaption?: boolean;
  icon?: IconName;
  tone?: Tone;
  /** Sits right after the title. */
  mark?: ReactNode;
  /** At the right; it drops under the title when the two don't fit. */
  value?: ReactNode;
  /** At the far right. A row that can be pressed gets a chevron here by default. */
  end?: ReactNode;
  /** What a screen reader says in place of the row's text. */
  accessibilityLabel?: string;
  onPress?(): void;
}

export function ListRow({
  title,
  caption,
  hasLongCaption,
  icon,
  tone = 'primary',
  mark,
  value,
  end,
  accessibilityLabel,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const isCaptionFullWidth = useIsNarrow() || hasLongCaption;
  const captionText = !!caption && <Text variant="caption">{caption}</Text>;
  const content = (
    <>
      {icon && <RoundIcon name={icon} tone={tone} />}
      <Column fills>
        <View style={styles.middle}>
          <View style={[styles.texts, !isCaptionFullWidth && styles.textsWithCaption]}>
            <Row gap="xs">
              <Text variant="strong">{title}</Text>
              {mark}
            </Row>
            {!isCaptionFullWidth && captionText}
          </View>
          {value}
        </View>
        {isCaptionFullWidth && captionText}
      </Column>
      {end === undefined ? onPress && <Icon name="chevron_right" size={20} /> : end}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

export function RoundIcon({
  name,
  tone = 'primary',
  size = 36,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  const backgroundColor = tint(useTheme().colors[tone], 0.14);
  return (
    <View style={[useStyles().disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.56)} tone={tone} />
    </View>
  );
}

const useStyles = themedStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm + 2,
    minHeight: 56,
    paddingVertical: SPACE.sm,
  },
  middle: {
    justifyContent: 'flex-end',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  textsWithCaption: { flexBasis: 120 },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: ROUND },
}));
