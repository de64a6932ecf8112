import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../contexts/TranslationContext';
import { spacing } from '../../theme/metrics';
import { CATEGORY_SYMBOLS, type IconSymbol } from '../../theme/symbols';
import type { SavedSearch } from '../../types/feed.types';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Surface } from '../common/Surface';
import { useIsCompactLayout } from '../common/useIsCompactLayout';
import { SwipeableRow } from './SwipeableRow';
import { useFilterLabels } from './useFilterLabels';

interface SavedSearchCardProps {
  search: SavedSearch;
  newMatchCount: number;
  /** Shows the swipe actions as buttons. */
  isEditing: boolean;
  alertButton: ReactNode;
  onApply(): void;
  onRename(): void;
  onDelete(): void;
}

const getSearchSymbol = ({ categories }: SavedSearch): IconSymbol =>
  categories.length === 1
    ? CATEGORY_SYMBOLS[categories[0]]
    : { icon: 'magnify', hue: 'blue' };

export const SavedSearchCard = ({
  search,
  newMatchCount,
  isEditing,
  alertButton,
  onApply,
  onRename,
  onDelete,
}: SavedSearchCardProps) => {
  const { t } = useTranslation();
  const { describeFilters } = useFilterLabels();
  const isCompact = useIsCompactLayout();
  const { name } = search;
  const rowProps = {
    title: name,
    subtitle: describeFilters(search),
    // Beside the tile and the buttons, a long word would not fit a compact row.
    symbol: isCompact ? undefined : getSearchSymbol(search),
  };

  if (isEditing) {
    const buttons = (
      <View style={styles.buttons}>
        <IconButton
          icon="pencil-outline"
          label={t('feed.savedSearches.renameNamed', { name })}
          color="accent"
          onPress={onRename}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('feed.savedSearches.deleteNamed', { name })}
          color="red"
          onPress={onDelete}
        />
      </View>
    );
    return (
      <Surface>
        <ListRow {...rowProps} trailing={buttons} />
      </Surface>
    );
  }

  const badge = newMatchCount > 0 && (
    <Badge
      label={t('feed.savedSearches.newMatches', { count: newMatchCount })}
      hue="blue"
    />
  );
  return (
    <Surface>
      <SwipeableRow
        actions={[
          {
            label: t('feed.savedSearches.rename'),
            icon: 'pencil-outline',
            onPress: onRename,
          },
          {
            label: t('common.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: onDelete,
          },
        ]}
        trailing={<View style={styles.alertButton}>{alertButton}</View>}
        onPress={onApply}
      >
        <ListRow {...rowProps} badge={badge} />
      </SwipeableRow>
    </Surface>
  );
};

const styles = StyleSheet.create({
  alertButton: { marginLeft: -spacing.md, marginRight: spacing.xs },
  // The negative margins give the row the same height in both modes.
  buttons: {
    flexDirection: 'row',
    marginVertical: -spacing.xs,
    marginRight: -spacing.sm,
  },
});
