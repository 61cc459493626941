import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/theme';
import { Card } from './Card';
import { usePagePadding } from './Scroll';
import { Text } from './Text';

export interface CardListProps<T> {
  items: readonly T[];
  keyOf(item: T): string;
  /** Neighbours in the same group share a card, under the group's title. */
  groupOf(item: T): string;
  titleOf?(group: string): string;
  render(item: T): ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
}

/** New rows arrive at the top, where they should be seen rather than scrolled past. */
const STAY_AT_OFFSET = { disabled: true };

/** A page-long list of any length, drawn as cards. */
export function CardList<T>({
  items,
  keyOf,
  groupOf,
  titleOf = String,
  render,
  header,
  empty,
}: CardListProps<T>) {
  const isInGroup = (index: number, group: string) => index in items && groupOf(items[index] as T) === group;
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={usePagePadding()}
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      renderItem={({ item, index }) => {
        const group = groupOf(item);
        const joinsAbove = isInGroup(index - 1, group);
        return (
          <>
            {!joinsAbove && (
              <Text role="heading" variant="overline" style={styles.title}>
                {titleOf(group)}
              </Text>
            )}
            <Card isList joinsAbove={joinsAbove} joinsBelow={isInGroup(index + 1, group)}>
              {render(item)}
            </Card>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ title: { paddingTop: SPACE.lg, paddingBottom: SPACE.sm } });
