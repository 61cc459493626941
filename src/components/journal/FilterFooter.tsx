import { BottomSheetFooter, useBottomSheet, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Row } from '@/components/common';
import { useFilteredEntries } from '@/hooks/useJournal';
import { clearFilter } from '@/stores/filterStore';
import { SPACE, themedStyles } from '@/theme';

/** The filter sheet's buttons, which stay visible while its fields scroll. */
export function FilterFooter(props: BottomSheetFooterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useBottomSheet();
  const insets = useSafeAreaInsets();
  const trades = t('common.tradeCount', { count: useFilteredEntries().length });
  return (
    <BottomSheetFooter {...props}>
      <Row wraps align="stretch" style={[styles.footer, { paddingBottom: SPACE.md + insets.bottom }]}>
        <Button grows look="outlined" label={t('journal.clear')} onPress={clearFilter} />
        <Button grows label={t('journal.show', { trades })} onPress={sheet.close} />
      </Row>
    </BottomSheetFooter>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  footer: {
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.lg,
    backgroundColor: colors.card,
    borderTopColor: colors.outline,
    borderTopWidth: 1,
  },
}));
