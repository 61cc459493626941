import { ActivityIndicator, useWindowDimensions } from 'react-native';
import { CONTROL_HEIGHT, SPACE, themedStyles, TOUCH_SIZE, useTheme, type Tone } from '@/theme';
import type { IconName } from './glyphs';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = { filled: 'onPrimary', outlined: 'text', plain: 'primary', danger: 'loss' } satisfies Record<
  string,
  Tone
>;

/** Two of these fit side by side on any phone, and three on none. */
const HALF_ROW = 132;

export interface ButtonProps {
  label: string;
  onPress(): void;
  look?: keyof typeof TONES;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares a row's width with its siblings. */
  grows?: boolean;
}

export function Button({ label, onPress, look = 'filled', icon, isBusy, isDisabled, grows }: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const tone = TONES[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[look], grows && { flexGrow: 1, flexBasis: HALF_ROW * fontScale }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text variant="strong" tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: radius.control,
  },
  filled: { backgroundColor: colors.primary },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  danger: { borderWidth: 1, borderColor: colors.loss },
  plain: { minHeight: TOUCH_SIZE, paddingHorizontal: 0, gap: SPACE.xs },
}));
