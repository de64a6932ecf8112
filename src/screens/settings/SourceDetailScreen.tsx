import { LabeledGroup } from '../../components/common/GroupLabel';
import { IconButton } from '../../components/common/IconButton';
import { RowGroup } from '../../components/common/RowGroup';
import { SwitchRow } from '../../components/common/SwitchRow';
import { showToast } from '../../components/common/ToastHost';
import { ConfirmRow } from '../../components/settings/ConfirmRow';
import { SourceFigures } from '../../components/settings/SourceFigures';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useAppStore';
import { removeCustomFeed } from '../../store/thunks/customFeedThunks';
import { refreshSource } from '../../store/thunks/refreshSources';
import { toggleSource } from '../../store/thunks/toggleSource';
import type { RootScreenProps } from '../../types/navigation.types';
import type { CustomFeed } from '../../types/user.types';
import { getHost } from '../../utils/url';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { SourceConnection } from './SourceConnection';
import { SourceLog } from './SourceLog';
import { SourceRole } from './SourceRole';
import { SourceStatusRow } from './SourceStatusRow';
import { useSourceSummary } from './useSourceSummary';

const RemoveFeedRow = ({ feed: { id, name } }: { feed: CustomFeed }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();

  const handleConfirm = () => {
    navigation.goBack();
    dispatch(removeCustomFeed(id));
    showToast({ message: t('settings.sourceDetail.removed', { name }) });
  };

  return (
    <ConfirmRow
      title={t('settings.sourceDetail.remove')}
      titleColor="red"
      symbol={{ icon: 'trash-can-outline', hue: 'red' }}
      confirmation={{
        title: t('settings.sourceDetail.removeTitle'),
        message: t('settings.sourceDetail.removeMessage', { name }),
        confirmLabel: t('settings.sourceDetail.removeConfirm'),
      }}
      onConfirm={handleConfirm}
    />
  );
};

export const SourceDetailScreen = ({
  route,
}: RootScreenProps<'SourceDetail'>) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sourceId } = route.params;
  const source = useSourceSummary(sourceId);
  if (!source) {
    return null;
  }
  const { definition, displayState, canRefresh } = source;

  return (
    <ScreenLayout
      title={definition.name}
      actions={
        <IconButton
          icon="refresh"
          label={t('settings.sourceDetail.checkNow')}
          isDisabled={!canRefresh}
          onPress={() => dispatch(refreshSource(sourceId))}
        />
      }
    >
      <ScrollContent>
        <LabeledGroup title={t('settings.sourceDetail.status')}>
          <RowGroup>
            <SourceStatusRow
              title={t(`settings.sources.sections.${definition.group}`)}
              source={source}
            />
            <SourceFigures status={source} />
          </RowGroup>
          <RowGroup>
            <SwitchRow
              title={t('settings.sourceDetail.switch')}
              subtitle={t('settings.sourceDetail.switchHint', {
                host: getHost(definition.url),
              })}
              symbol={{ icon: 'power', hue: 'blue' }}
              isOn={displayState !== 'off'}
              onToggle={() => dispatch(toggleSource(sourceId))}
            />
            {definition.isCustom && <RemoveFeedRow feed={definition} />}
          </RowGroup>
        </LabeledGroup>
        <SourceConnection source={source} />
        {definition.kind === 'event' && <SourceRole definition={definition} />}
        <SourceLog sourceId={sourceId} />
      </ScrollContent>
    </ScreenLayout>
  );
};
