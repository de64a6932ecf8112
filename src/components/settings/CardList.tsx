import type { ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import { Surface } from '../common/Surface';

interface CardListProps<Item> extends Omit<FlatListProps<Item>, 'renderItem'> {
  renderCard(item: Item): ReactNode;
}

/** A virtualized screen body with one card for each item. */
export const CardList = <Item,>({
  renderCard,
  ...listProps
}: CardListProps<Item>) => {
  const insets = useSafeAreaInsets();
  return (
    <FlatList
      {...listProps}
      renderItem={({ item }) => <Surface>{renderCard(item)}</Surface>}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: spacing.lg + insets.bottom },
      ]}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg },
});
