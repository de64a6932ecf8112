import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../contexts/FormattersContext';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { useTranslation } from '../../contexts/TranslationContext';
import type { FeedPreview } from '../../domain/sources/feedPreview';
import { radius, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { getHost } from '../../utils/url';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { ValueRow } from '../common/ValueRow';
import { ParagraphRow } from './ParagraphRow';

const ItemCounts = ({ preview }: { preview: FeedPreview }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useThemedStyles(createStyles);
  const { itemCount, keptCount, omissions } = preview;
  return (
    <View accessible aria-live="polite" style={styles.counts}>
      <AppText variant="headline">
        {t('settings.addFeed.preview.kept', {
          kept: keptCount,
          count: itemCount,
        })}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { flex: keptCount / itemCount }]} />
      </View>
      {omissions.map(({ reason, count }) => (
        <View key={reason} style={styles.omission}>
          <AppText
            variant="secondary"
            color="secondaryText"
            style={styles.reason}
          >
            {t(`settings.addFeed.preview.omissions.${reason}`)}
          </AppText>
          <AppText variant="secondary" weight="semiBold" isNumeric>
            {formatNumber(count)}
          </AppText>
        </View>
      ))}
    </View>
  );
};

interface FeedPreviewCardProps {
  preview: FeedPreview;
  /** The reader entered the address of a page that links to the feed. */
  isAdvertised: boolean;
}

export const FeedPreviewCard = ({
  preview,
  isAdvertised,
}: FeedPreviewCardProps) => {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        title={preview.feed.name}
        subtitle={isAdvertised && t('settings.addFeed.preview.advertised')}
        symbol={{ icon: 'rss', hue: 'orange' }}
      />
      <ValueRow
        label={t('settings.sourceDetail.host')}
        value={getHost(preview.feed.url)}
      />
      <ItemCounts preview={preview} />
      {preview.hasUnsupportedLanguage && (
        <ParagraphRow
          title={t('settings.addFeed.preview.languageTitle')}
          message={t('settings.addFeed.preview.languageMessage')}
          symbol={{ icon: 'translate', hue: 'amber' }}
        />
      )}
    </RowGroup>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    counts: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    track: {
      flexDirection: 'row',
      height: 6,
      marginBottom: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.border,
    },
    fill: { borderRadius: radius.pill, backgroundColor: colors.accent },
    omission: { flexDirection: 'row', gap: spacing.md },
    reason: { flex: 1 },
  });
