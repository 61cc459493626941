import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { goBack } from '@/lib/navigation';
import { SPACE, themedStyles } from '@/theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface ScreenProps {
  title?: string;
  subtitle?: string;
  /** How the user leaves it. A tab has no way out of its own. */
  exit?: 'back' | 'close';
  onExit?(): void;
  toggle?: ReactNode;
  /** Icon buttons. */
  actions?: ReactNode;
  children?: ReactNode;
}

const MIN_TITLE_WIDTH = 100;
const MAX_TITLE_SCALE = 1.4;

/** The page and its header. Put a `Scroll` or a list inside, and a `Footer` after it. */
export function Screen({ title, subtitle, exit, onExit = goBack, toggle, actions, children }: ScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { fontScale } = useWindowDimensions();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {title !== undefined && (
        <View style={[styles.header, exit && styles.headerWithExit]}>
          {exit && (
            <IconButton
              icon={exit === 'back' ? 'arrow_back' : 'close'}
              label={t(`common.${exit}`)}
              tone="text"
              onPress={onExit}
            />
          )}
          <Row fills wraps spreads style={styles.tight}>
            <View
              style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * Math.min(fontScale, MAX_TITLE_SCALE) }]}
            >
              <Text
                role="heading"
                variant="title"
                maxFontSizeMultiplier={MAX_TITLE_SCALE}
                style={isNarrow && styles.narrowTitle}
              >
                {title}
              </Text>
              {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
            </View>
            <Row style={[styles.tight, !actions && styles.inset]}>
              {toggle}
              {actions}
            </Row>
          </Row>
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors, pageShade }) => ({
  page: { flex: 1, backgroundColor: colors.background, boxShadow: pageShade },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    padding: SPACE.sm,
    paddingLeft: SPACE.lg,
  },
  headerWithExit: { paddingLeft: SPACE.xs },
  titles: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.sm,
  },
  narrowTitle: { fontSize: 19 },
  inset: { marginRight: SPACE.sm },
  tight: { gap: 0 },
}));
