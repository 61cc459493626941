import { View, type ViewProps } from 'react-native';
import { SPACE, themedStyles, useTheme } from '@/theme';

interface CardProps extends ViewProps {
  /** For rows, which bring their own height. */
  isList?: boolean;
  /** A long list draws one card in slices, each open towards its neighbours. */
  joinsAbove?: boolean;
  joinsBelow?: boolean;
}

export function Card({ isList, joinsAbove, joinsBelow, style, children, ...rest }: CardProps) {
  const styles = useStyles();
  const joins = [joinsAbove && styles.joinsAbove, joinsBelow && styles.joinsBelow];
  return (
    <View {...rest} style={[styles.card, isList && styles.list, joins, style]}>
      {useTheme().hasDoubleRule && <View style={[styles.innerRule, joins]} />}
      {children}
    </View>
  );
}

const RULE_GAP = 2;

const useStyles = themedStyles(({ colors, radius }) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    backgroundColor: colors.card,
    borderColor: colors.cardOutline,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  list: { gap: 0, paddingVertical: SPACE.xs, paddingHorizontal: SPACE.md },
  innerRule: {
    position: 'absolute',
    top: RULE_GAP,
    right: RULE_GAP,
    bottom: RULE_GAP,
    left: RULE_GAP,
    pointerEvents: 'none',
    borderColor: colors.cardOutline,
    borderWidth: 1,
    borderRadius: radius.card - RULE_GAP,
  },
  joinsAbove: { top: 0, paddingTop: 0, borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinsBelow: {
    bottom: 0,
    paddingBottom: 0,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
}));
