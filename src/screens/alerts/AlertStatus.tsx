import { RowGroup } from '../../components/common/RowGroup';
import { SwitchRow } from '../../components/common/SwitchRow';
import { TextButton } from '../../components/common/TextButton';
import { ParagraphRow } from '../../components/settings/ParagraphRow';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLinks } from '../../hooks/useLinks';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import {
  selectAreAlertsOn,
  selectBackgroundChecks,
  selectConfiguredRules,
  selectIsBackgroundRefreshOn,
} from '../../store/selectors/alertSelectors';
import { preferencesChanged } from '../../store/slices/preferencesSlice';
import { useSystemAlertStatus } from './useSystemAlertStatus';

interface Warning {
  kind: 'undetermined' | 'denied' | 'backgroundOff' | 'restricted' | 'overdue';
  isActive: boolean;
  runAction(): void;
}

/** The main switch of alerts, the last background check, and whatever keeps alerts from arriving. */
export const AlertStatus = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifications } = useDependencies();
  const { openSystemSettings } = useLinks();
  const { permission, isRestricted } = useSystemAlertStatus();
  const isOn = useAppSelector(selectAreAlertsOn);
  const hasRules = useAppSelector(
    state => selectConfiguredRules(state).length > 0,
  );
  const isBackgroundOn = useAppSelector(selectIsBackgroundRefreshOn);
  const { lastCheckAt, count24h, isOverdue } = useAppSelector(
    selectBackgroundChecks,
  );
  const time = useTimeLabel(lastCheckAt, useFormatters().formatTimestamp);

  const enableBackgroundRefresh = () =>
    dispatch(preferencesChanged({ backgroundRefresh: 'always' }));

  const possibleWarnings: Warning[] = [
    {
      kind: 'undetermined',
      isActive: isOn && permission === 'undetermined',
      runAction: notifications.requestPermission,
    },
    {
      kind: 'denied',
      isActive: isOn && permission === 'denied',
      runAction: openSystemSettings,
    },
    {
      kind: 'backgroundOff',
      isActive: isOn && !isBackgroundOn,
      runAction: enableBackgroundRefresh,
    },
    {
      kind: 'restricted',
      isActive: isBackgroundOn && isRestricted,
      runAction: openSystemSettings,
    },
    {
      kind: 'overdue',
      isActive: isBackgroundOn && !isRestricted && isOverdue,
      runAction: openSystemSettings,
    },
  ];
  const warnings = possibleWarnings.filter(warning => warning.isActive);

  const handleToggle = () =>
    dispatch(
      preferencesChanged({
        areAlertsPaused: isOn,
        ...(!hasRules && { isWorldAlertEnabled: true }),
      }),
    );

  const checkSummary =
    lastCheckAt === null
      ? t('alerts.status.noCheck')
      : t('alerts.status.lastCheck', { time, value: count24h });
  const activeHue = warnings.length > 0 ? 'amber' : 'green';

  return (
    <RowGroup>
      <SwitchRow
        title={t(isOn ? 'alerts.status.on' : 'alerts.status.off')}
        subtitle={
          hasRules || isBackgroundOn
            ? checkSummary
            : t('alerts.status.invitation')
        }
        symbol={
          isOn
            ? { icon: 'bell-check-outline', hue: activeHue }
            : { icon: 'bell-off-outline', hue: 'slate' }
        }
        isOn={isOn}
        onToggle={handleToggle}
      />
      {warnings.map(({ kind, runAction }) => (
        <ParagraphRow
          key={kind}
          title={t(`alerts.warnings.${kind}.title`)}
          message={t(`alerts.warnings.${kind}.message`)}
          symbol={{ icon: 'alert-outline', hue: 'amber' }}
          links={
            <TextButton
              label={t(`alerts.warnings.${kind}.action`)}
              onPress={runAction}
            />
          }
        />
      ))}
    </RowGroup>
  );
};
