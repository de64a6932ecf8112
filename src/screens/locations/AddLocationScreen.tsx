import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/common/Footnote';
import { LabeledGroup } from '../../components/common/GroupLabel';
import { RowGroup } from '../../components/common/RowGroup';
import {
  LocationSearchField,
  NoLocationMessage,
} from '../../components/locations/LocationSearchField';
import {
  createCountryRef,
  getLocationId,
} from '../../domain/locations/locationRefs';
import {
  buildSuggestionGroups,
  type SuggestionGroup,
} from '../../domain/locations/buildSuggestionGroups';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocationFormatters } from '../../hooks/useLocationFormatters';
import { selectRankedCountryCodes } from '../../store/selectors/locationSelectors';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { LocationRow } from './LocationRow';

const MOST_AFFECTED_COUNT = 6;

const SuggestionList = ({ kind, locations }: SuggestionGroup) => {
  const { t } = useTranslation();
  return (
    <LabeledGroup title={t(`locations.search.groups.${kind}`)}>
      <RowGroup>
        {locations.map(location => (
          <LocationRow
            key={getLocationId(location)}
            location={location}
            hasWatchButton
          />
        ))}
      </RowGroup>
    </LabeledGroup>
  );
};

const MostAffectedCountries = () => {
  const locations = useAppSelector(selectRankedCountryCodes)
    .slice(0, MOST_AFFECTED_COUNT)
    .map(createCountryRef);
  return locations.length > 0 ? (
    <SuggestionList kind="mostAffected" locations={locations} />
  ) : null;
};

const SearchResults = memo(({ query }: { query: string }) => {
  const { language } = useLocationFormatters();
  const groups = useMemo(
    () => buildSuggestionGroups(query, language),
    [query, language],
  );
  return groups.length > 0 ? (
    groups.map(group => <SuggestionList key={group.kind} {...group} />)
  ) : (
    <NoLocationMessage />
  );
});

export const AddLocationScreen = () => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  return (
    <ScreenLayout
      title={t('watchlist.addTitle')}
      toolbar={
        <LocationSearchField value={query} onChangeText={setQuery} autoFocus />
      }
    >
      <ScrollContent>
        {deferredQuery === '' ? (
          <MostAffectedCountries />
        ) : (
          <SearchResults query={deferredQuery} />
        )}
        <Footnote icon="lock-outline" text={t('watchlist.privacy')} />
      </ScrollContent>
    </ScreenLayout>
  );
};
