import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUND, SPACE, themedStyles, tint } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { ReactNode } from 'react';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Makes it a choice that is on or off. */
  isChosen?: boolean;
  /** Makes it something that a press takes away. */
  isRemovable?: boolean;
}

export function Chip({ label, onPress, isChosen, isRemovable }: ChipProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLit = isChosen || isRemovable;
  return (
    <Touchable
      role={isChosen === undefined ? 'button' : 'checkbox'}
      aria-checked={isChosen}
      aria-label={isRemovable ? t('common.remove', { name: label }) : label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isLit && styles.lit]}>
        {isChosen && <Icon name="check" size={16} tone="primary" />}
        <Text variant="label" tone={isLit ? 'primary' : 'text'} numberOfLines={1}>
          {label}
        </Text>
        {isRemovable && <Icon name="close" size={16} tone="primary" />}
      </View>
    </Touchable>
  );
}

export function Chips({ children }: { children: ReactNode }) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = themedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  target: { maxWidth: '100%', paddingVertical: SPACE.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: 34,
    paddingHorizontal: SPACE.md,
    borderRadius: ROUND,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  lit: { borderColor: colors.primary, backgroundColor: tint(colors.primary, 0.1) },
}));
