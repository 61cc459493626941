import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { themedStyles, useTheme, type TextVariant, type Tone } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', tone, align, style, ...rest }: TextProps) {
  const styles = useStyles();
  const isQuiet = variant === 'caption' || variant === 'overline';
  const color = useTheme().colors[tone ?? (isQuiet ? 'muted' : 'text')];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[styles.base, styles[variant], { color, textAlign: align }, style]}
    />
  );
}

const useStyles = themedStyles(({ type }) => ({ ...type, base: { flexShrink: 1, maxWidth: '100%' } }));
