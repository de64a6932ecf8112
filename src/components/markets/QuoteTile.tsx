import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { InstrumentDefinition } from '../../config/instruments';
import { useTranslation } from '../../contexts/TranslationContext';
import type { QuoteState } from '../../domain/markets/quoteState';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Surface } from '../common/Surface';
import { Touchable } from '../common/Touchable';
import { ChangePercent } from './ChangePercent';
import { DelayMark } from './DelayMark';
import { QuoteSparkline } from './QuoteSparkline';
import { useMarketFormatters } from './useMarketFormatters';

const MIN_TILE_WIDTH = 88;

interface QuoteTileProps {
  instrument: InstrumentDefinition;
  state: QuoteState;
  showsDelay: boolean;
  onPress(): void;
}

/** Goes in a wrapping row: three fit side by side, and fewer with large text. */
export const QuoteTile = ({
  instrument,
  state,
  showsDelay,
  onPress,
}: QuoteTileProps) => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { name, formatAccessibilityLabel, formatShortPrice } =
    useMarketFormatters(instrument);

  return (
    <Surface style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
      <Touchable
        aria-label={formatAccessibilityLabel(state)}
        onPress={onPress}
        style={styles.content}
      >
        <AppText variant="caption" color="secondaryText">
          {name}
        </AppText>
        {state.status === 'quoted' && (
          <>
            <AppText
              variant="headline"
              weight="bold"
              isNumeric
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.price}
            >
              {formatShortPrice(state.quote.price)}
            </AppText>
            <View style={styles.change}>
              <ChangePercent
                instrument={instrument}
                changePct={state.quote.changePct}
              />
              {showsDelay && <DelayMark delay={state} />}
            </View>
          </>
        )}
        {state.status === 'sample' && (
          <AppText variant="headline" color="slate">
            {t('markets.sample.label')}
          </AppText>
        )}
        {state.status === 'loading' ? (
          <Skeleton style={styles.skeleton}>
            <SkeletonBlock width="80%" height={16} />
            <SkeletonBlock width="55%" />
            <SkeletonBlock height={28} />
          </Skeleton>
        ) : (
          <View style={styles.sparkline}>
            <QuoteSparkline instrument={instrument} state={state} />
          </View>
        )}
      </Touchable>
    </Surface>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1 },
  content: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: spacing.md,
  },
  price: { fontSize: 17, lineHeight: 22, letterSpacing: -0.4 },
  change: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  skeleton: { gap: spacing.sm, paddingTop: spacing.xs },
  sparkline: { marginTop: 'auto', paddingTop: 6 },
});
