import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useSourceRegionLabel } from '../../components/settings/useSourceRegionLabel';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useAppStore';
import { toggleSource } from '../../store/thunks/toggleSource';
import { spacing } from '../../theme/metrics';
import type { SourceSummary } from '../../types/sourceSummary.types';
import { getDomain } from '../../utils/url';
import { useSourceDescription } from './useSourceDescription';
import { useSourceSummary } from './useSourceSummary';

const LocalFeedSwitch = ({ source }: { source: SourceSummary }) => {
  const dispatch = useAppDispatch();
  const { definition, displayState, lastError } = source;
  const isOn = displayState !== 'off';
  const description = useSourceDescription(source);
  const regionLabel = useSourceRegionLabel(definition);
  return (
    <SwitchRow
      title={definition.name}
      subtitle={
        <>
          <AppText variant="caption">{getDomain(definition.url)}</AppText>
          <AppText
            variant="caption"
            color={isOn && lastError ? 'amber' : 'secondaryText'}
          >
            {isOn ? description : regionLabel}
          </AppText>
        </>
      }
      isOn={isOn}
      onToggle={() => dispatch(toggleSource(definition.id))}
    />
  );
};

/** A local feed's switch, beside the host that it contacts, and a button to its page. */
export const LocalFeedRow = memo(({ sourceId }: { sourceId: string }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const source = useSourceSummary(sourceId);
  return (
    source && (
      <View style={styles.row}>
        <View style={styles.switch}>
          <LocalFeedSwitch source={source} />
        </View>
        <IconButton
          icon="information-outline"
          color="secondaryText"
          label={t('settings.sources.local.details', {
            name: source.definition.name,
          })}
          onPress={() => navigation.navigate('SourceDetail', { sourceId })}
        />
      </View>
    )
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  // The button's own padding replaces that of the switch row.
  switch: { flex: 1, marginRight: -spacing.md },
});
