import { useMemo } from 'react';
import { AppText } from '../../components/common/AppText';
import { LabeledGroup } from '../../components/common/GroupLabel';
import { RadioRow } from '../../components/common/RadioRow';
import { RowGroup } from '../../components/common/RowGroup';
import { useTranslation } from '../../contexts/TranslationContext';
import { countPastAlerts } from '../../domain/alerts/countPastAlerts';
import { matchesLocation } from '../../domain/alerts/matchRules';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectCountryCoverage } from '../../store/selectors/coverageSelectors';
import { selectStories } from '../../store/selectors/storySelectors';
import type { LocationRef, WatchAlertLevel } from '../../types/location.types';
import { appendWeekCount } from './appendWeekCount';

const COUNTED_LEVELS = ['major', 'serious'] as const;

interface AlertLevelOptionsProps {
  location: LocationRef;
  value: WatchAlertLevel;
  onChange(alertLevel: WatchAlertLevel): void;
}

/** The alert levels of a location, each with the number of alerts that it would have sent last week. */
export const AlertLevelOptions = ({
  location,
  value,
  onChange,
}: AlertLevelOptionsProps) => {
  const { t } = useTranslation();
  const stories = useAppSelector(selectStories);
  const isProvisional = useAppSelector(
    state => selectCountryCoverage(state, location.countryCode).isProvisional,
  );
  const counts = useMemo(
    () =>
      COUNTED_LEVELS.map(level =>
        countPastAlerts(stories, event =>
          matchesLocation(event, location, level),
        ),
      ),
    [stories, location],
  );

  return (
    <LabeledGroup title={t('alerts.levels.title')}>
      <RowGroup>
        {COUNTED_LEVELS.map((level, index) => (
          <RadioRow
            key={level}
            title={t(`alerts.levels.${level}`)}
            subtitle={appendWeekCount(
              t(`alerts.levels.${level}Hint`),
              { count: counts[index], isProvisional },
              t,
            )}
            isSelected={value === level}
            onPress={() => onChange(level)}
          />
        ))}
        <RadioRow
          title={t('alerts.levels.off')}
          subtitle={t('alerts.levels.offHint')}
          isSelected={value === 'off'}
          onPress={() => onChange('off')}
        />
      </RowGroup>
      <AppText variant="caption" color="secondaryText">
        {t('alerts.caveat')}
      </AppText>
    </LabeledGroup>
  );
};
