import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';
import { toAmount } from '@domain/money/decimal';
import { THEME_NAMES, type ThemeName } from '@domain/settings';
import { Icon, Row, Text, Touchable } from '@/components/common';
import { useMoney } from '@/hooks/useMoney';
import { useSettings } from '@/hooks/useSettings';
import { LANGUAGES } from '@/locales';
import { ROUND, SPACE, themedStyles, THEMES } from '@/theme';

const SAMPLE_GAIN = toAmount('842.4');

export function ThemePicker() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { settings, change } = useSettings();
  return (
    <Row role="radiogroup" aria-label={t('settings.theme')} gap="md" align="stretch">
      {THEME_NAMES.map((theme) => {
        const isChosen = theme === settings.theme;
        const name = t(`settings.themes.${theme}`);
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={isChosen}
            aria-label={name}
            onPress={() => change({ theme })}
            style={[styles.option, isChosen && styles.chosen]}
          >
            <Preview theme={theme} />
            <Row gap="xs">
              <Icon
                name={isChosen ? 'radio_button_checked' : 'radio_button_unchecked'}
                size={20}
                tone={isChosen ? 'primary' : 'muted'}
              />
              <Text variant="strong" maxFontSizeMultiplier={1.1}>
                {name}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** A picture of a theme in its own colours, type and terms, whichever theme is on. */
function Preview({ theme }: { theme: ThemeName }) {
  const { t } = useTranslation(undefined, { lng: LANGUAGES[theme] });
  const styles = useStyles();
  const money = useMoney();
  const { colors, type, radius } = THEMES[theme];
  const lines = [
    { text: t('common.netPnl'), style: [type.overline, { color: colors.muted }] },
    { text: money.pnl(SAMPLE_GAIN), style: [type.amount, { color: colors.gain }] },
    { text: t('common.level', { level: 3 }), style: [type.caption, { color: colors.text }] },
  ];
  return (
    <View aria-hidden style={[styles.page, { backgroundColor: colors.background }]}>
      <View
        style={[
          styles.card,
          { backgroundColor: colors.card, borderColor: colors.cardOutline, borderRadius: radius.control },
        ]}
      >
        {lines.map(({ text, style }) => (
          <NativeText key={text} allowFontScaling={false} numberOfLines={1} style={style}>
            {text}
          </NativeText>
        ))}
        <View style={[styles.bar, { backgroundColor: colors.primary }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  option: {
    flex: 1,
    gap: SPACE.sm,
    padding: SPACE.sm,
    backgroundColor: colors.card,
    borderColor: colors.cardOutline,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  chosen: { borderColor: colors.primary },
  page: { padding: SPACE.sm, borderRadius: radius.card / 2 },
  card: { padding: SPACE.sm, borderWidth: 1 },
  bar: { width: '65%', height: 4, marginTop: SPACE.xs, borderRadius: ROUND },
}));
