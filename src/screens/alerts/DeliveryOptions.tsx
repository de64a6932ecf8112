import { LabeledGroup } from '../../components/common/GroupLabel';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { SwitchRow } from '../../components/common/SwitchRow';
import { showToast } from '../../components/common/ToastHost';
import { OptionRow } from '../../components/settings/OptionRow';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLinks } from '../../hooks/useLinks';
import { showNotification } from '../../store/thunks/alertThunks';
import { usePreference } from '../settings/usePreference';
import { BackgroundRefreshRow } from './BackgroundRefreshRow';

const BOUNDARY_ICONS = {
  startHour: 'weather-sunset-down',
  endHour: 'weather-sunset-up',
} as const;

const QuietHourRow = ({
  boundary,
}: {
  boundary: keyof typeof BOUNDARY_ICONS;
}) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [quietHours, setQuietHours] = usePreference('quietHours');
  return (
    <OptionRow
      title={t(`alerts.quietHours.${boundary}`)}
      symbol={{ icon: BOUNDARY_ICONS[boundary], hue: 'slate' }}
      options={Array.from({ length: 24 }, (_, hour) => ({
        value: hour,
        label: formatTime(new Date(2000, 0, 1, hour).getTime()),
      }))}
      selectedValue={quietHours[boundary]}
      onSelect={hour => setQuietHours({ ...quietHours, [boundary]: hour })}
    />
  );
};

const TestNotificationRow = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifications } = useDependencies();
  const { openSystemSettings } = useLinks();

  const handlePress = async () => {
    if ((await notifications.requestPermission()) === 'granted') {
      await dispatch(
        showNotification(
          {
            id: 'test',
            title: t('alerts.test.notificationTitle'),
            body: t('alerts.test.notificationBody'),
          },
          t,
        ),
      );
    } else {
      showToast({
        message: t('alerts.warnings.denied.title'),
        action: { label: t('common.settings'), onPress: openSystemSettings },
      });
    }
  };

  return (
    <ListRow
      title={t('alerts.test.title')}
      symbol={{ icon: 'bell-ring-outline', hue: 'blue' }}
      trailing={null}
      onPress={handlePress}
    />
  );
};

export const DeliveryOptions = () => {
  const { t } = useTranslation();
  const [quietHours, setQuietHours] = usePreference('quietHours');
  const { isEnabled } = quietHours;
  return (
    <LabeledGroup title={t('alerts.options.delivery')}>
      <RowGroup>
        <BackgroundRefreshRow />
        <SwitchRow
          title={t('alerts.quietHours.title')}
          subtitle={t('alerts.quietHours.hint')}
          symbol={{ icon: 'weather-night', hue: 'violet' }}
          isOn={isEnabled}
          onToggle={() =>
            setQuietHours({ ...quietHours, isEnabled: !isEnabled })
          }
        />
        {isEnabled && <QuietHourRow boundary="startHour" />}
        {isEnabled && <QuietHourRow boundary="endHour" />}
        <TestNotificationRow />
      </RowGroup>
    </LabeledGroup>
  );
};
