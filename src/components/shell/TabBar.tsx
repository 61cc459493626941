import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/common';
import { logTrade } from '@/lib/navigation';
import { ROUND, SPACE, themedStyles, tint } from '@/theme';

const TABS = [
  { name: 'index', icon: 'space_dashboard' },
  { name: 'journal', icon: 'menu_book' },
  { name: 'reviews', icon: 'insights' },
  { name: 'progress', icon: 'military_tech' },
] as const;

const ADD_SIZE = 60;

/** The four tabs, with the raised add button between them. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }, index) => {
          const isCurrent = state.routes[state.index]?.name === name;
          const tone = isCurrent ? 'primary' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isCurrent}
              aria-label={t(`tabs.${name}`)}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, index === 1 && styles.beforeAdd]}
            >
              <Icon name={icon} tone={tone} />
              <Text variant="tiny" tone={tone} allowFontScaling={false}>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Touchable aria-label={t('tabs.add')} onPress={logTrade} style={styles.add}>
        <Icon name="add" size={28} tone="onPrimary" />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.card, borderTopColor: colors.outline, borderTopWidth: 1 },
  tabs: { flexDirection: 'row', paddingHorizontal: SPACE.xs },
  tab: { flex: 1, alignItems: 'center', gap: 2, height: 62 },
  beforeAdd: { marginRight: ADD_SIZE },
  add: {
    position: 'absolute',
    top: -SPACE.lg,
    alignSelf: 'center',
    alignItems: 'center',
    width: ADD_SIZE,
    height: ADD_SIZE,
    borderRadius: ROUND,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.primary,
    boxShadow: `0 0 18px ${tint(colors.primary, 0.35)}`,
  },
}));
