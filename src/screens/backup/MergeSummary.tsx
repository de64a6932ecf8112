import { AppText } from '../../components/common/AppText';
import { LabeledGroup } from '../../components/common/GroupLabel';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { COLLECTION_NAMES } from '../../domain/backup/backupFile';
import type { RecordMerge } from '../../domain/backup/mergeRecords';
import { useLocationFormatters } from '../../hooks/useLocationFormatters';
import type { CollectionName, UserRecords } from '../../types/backup.types';

const COLLECTION_ICONS = {
  bookmarks: 'bookmark-outline',
  savedSearches: 'text-box-search-outline',
  watchlist: 'eye-outline',
  pins: 'star-outline',
  customFeeds: 'rss',
} as const;

const MAX_LISTED_NAME_COUNT = 50;

type MergeResults = RecordMerge['results'];

export const AddedRecords = ({
  incomingRecords,
  results,
}: {
  incomingRecords: UserRecords;
  results: MergeResults;
}) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const names = COLLECTION_NAMES.filter(
    name => incomingRecords[name].length > 0,
  );

  const describeExistingRecords = (name: CollectionName) => {
    const { addedCount, rejectedRecords } = results[name];
    const count =
      incomingRecords[name].length - addedCount - rejectedRecords.length;
    return count > 0 ? t('backup.restore.existing', { count }) : undefined;
  };

  return (
    names.length > 0 && (
      <LabeledGroup title={t('backup.restore.added')}>
        <RowGroup>
          {names.map(name => (
            <ListRow
              key={name}
              accessible
              title={t(`backup.collections.${name}`)}
              subtitle={describeExistingRecords(name)}
              symbol={{ icon: COLLECTION_ICONS[name], hue: 'slate' }}
              trailing={
                <AppText variant="headline" isNumeric>
                  {formatNumber(results[name].addedCount)}
                </AppText>
              }
            />
          ))}
        </RowGroup>
      </LabeledGroup>
    )
  );
};

/** Lists the records that exceed a limit, and counts the invalid ones. */
export const OmittedRecords = ({
  results,
  skippedCount,
}: {
  results: MergeResults;
  skippedCount: number;
}) => {
  const { t } = useTranslation();
  const { formatEventTitle, formatList, formatNumber } = useFormatters();
  const { formatLocationName } = useLocationFormatters();
  const groups = (
    [
      [
        'bookmarks',
        results.bookmarks.rejectedRecords.map(({ eventSnapshot }) =>
          formatEventTitle(eventSnapshot),
        ),
      ],
      [
        'savedSearches',
        results.savedSearches.rejectedRecords.map(({ name }) => name),
      ],
      [
        'watchlist',
        results.watchlist.rejectedRecords.map(location =>
          formatLocationName(location),
        ),
      ],
      [
        'customFeeds',
        results.customFeeds.rejectedRecords.map(({ name }) => name),
      ],
    ] as const
  ).filter(([, recordNames]) => recordNames.length > 0);

  return (
    (groups.length > 0 || skippedCount > 0) && (
      <LabeledGroup title={t('backup.restore.omitted')}>
        <RowGroup>
          {groups.map(([name, recordNames]) => (
            <ListRow
              key={name}
              title={t(`backup.limits.${name}`)}
              subtitle={formatList(recordNames.slice(0, MAX_LISTED_NAME_COUNT))}
              symbol={{ icon: COLLECTION_ICONS[name], hue: 'amber' }}
              trailing={
                <AppText variant="headline" isNumeric>
                  {formatNumber(recordNames.length)}
                </AppText>
              }
            />
          ))}
          {skippedCount > 0 && (
            <ListRow
              title={t('backup.restore.skipped', { count: skippedCount })}
              symbol={{ icon: 'alert-outline', hue: 'amber' }}
            />
          )}
        </RowGroup>
      </LabeledGroup>
    )
  );
};
