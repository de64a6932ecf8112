import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { BottomAction } from '../../components/common/BottomAction';
import { FilledButton } from '../../components/common/FilledButton';
import { LabeledGroup } from '../../components/common/GroupLabel';
import { RowGroup } from '../../components/common/RowGroup';
import { Surface } from '../../components/common/Surface';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLinks } from '../../hooks/useLinks';
import { selectWatchlist } from '../../store/selectors/watchlistSelectors';
import { spacing } from '../../theme/metrics';
import type { RootScreenProps } from '../../types/navigation.types';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { useSharedBrief } from './useSharedBrief';

/** Mutes the indented details of a story, so that its headline stands out. */
const PreviewLine = ({ line }: { line: string }) =>
  line.startsWith(' ') ? (
    <AppText variant="secondary" color="secondaryText">
      {line}
    </AppText>
  ) : (
    line
  );

/** Shows the exact text before it leaves the app. */
export const BriefShareScreen = ({ route }: RootScreenProps<'BriefShare'>) => {
  const { t } = useTranslation();
  const { shareText } = useLinks();
  const hasWatchlist = useAppSelector(selectWatchlist).length > 0;
  const hasPins = useAppSelector(state => state.pins.items.length > 0);
  const [includesWatchlist, setIncludesWatchlist] = useState(true);
  const [includesPins, setIncludesPins] = useState(true);
  const message = useSharedBrief({
    periodName: route.params.period,
    includesWatchlist,
    includesPins,
  });

  return (
    <ScreenLayout title={t('brief.share.screenTitle')}>
      <ScrollContent>
        {(hasWatchlist || hasPins) && (
          <LabeledGroup title={t('brief.share.include')}>
            <RowGroup>
              {hasWatchlist && (
                <SwitchRow
                  symbol={{ icon: 'map-marker-radius-outline', hue: 'blue' }}
                  title={t('brief.share.watchlist.title')}
                  subtitle={t('brief.share.watchlist.subtitle')}
                  isOn={includesWatchlist}
                  onToggle={() => setIncludesWatchlist(!includesWatchlist)}
                />
              )}
              {hasPins && (
                <SwitchRow
                  symbol={{ icon: 'star-outline', hue: 'blue' }}
                  title={t('brief.share.pins.title')}
                  subtitle={t('brief.share.pins.subtitle')}
                  isOn={includesPins}
                  onToggle={() => setIncludesPins(!includesPins)}
                />
              )}
            </RowGroup>
          </LabeledGroup>
        )}
        <LabeledGroup
          title={t('brief.share.preview')}
          detail={t('brief.share.privacy')}
        >
          <Surface style={styles.preview}>
            <AppText
              variant="secondary"
              weight="medium"
              testID="shared-text"
              selectable
            >
              {message.split(/^/m).map((line, index) => (
                <PreviewLine key={index} line={line} />
              ))}
            </AppText>
          </Surface>
        </LabeledGroup>
      </ScrollContent>
      <BottomAction>
        <FilledButton
          label={t('common.share')}
          trailingIcon="share-variant-outline"
          onPress={() => shareText({ title: t('brief.share.title'), message })}
        />
      </BottomAction>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({ preview: { padding: spacing.lg } });
