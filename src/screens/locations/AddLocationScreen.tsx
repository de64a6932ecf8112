import { memo, useDeferredValue, useMemo, useState } from 'react';
import { Footnote } from '../../components/common/Footnote';
import { LabeledGroup } from '../../components/common/GroupLabel';
import { RowGroup } from '../../components/common/RowGroup';
import { StatusMessage } from '../../components/common/StatusMessage';
import {
  LocationSearchField,
  NoLocationMessage,
} from '../../components/locations/LocationSearchField';
import { useTranslation } from '../../contexts/TranslationContext';
import { buildSuggestionGroups } from '../../domain/locations/buildSuggestionGroups';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectRankedCountryCodes } from '../../store/selectors/locationSelectors';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { LocationRow } from './LocationRow';

/** The matches of `query`, or the most affected countries if it is empty. */
const Suggestions = memo(({ query }: { query: string }) => {
  const { t, language } = useTranslation();
  const rankedCodes = useAppSelector(selectRankedCountryCodes);
  const groups = useMemo(
    () => buildSuggestionGroups(query, language, rankedCodes),
    [query, language, rankedCodes],
  );
  if (groups.length === 0) {
    return query === '' ? (
      <StatusMessage
        icon="map-marker-plus"
        title={t('watchlist.invitation.title')}
        message={t('locations.search.hint')}
      />
    ) : (
      <NoLocationMessage />
    );
  }
  // With index keys, a keystroke updates the rows instead of mounting new ones.
  return groups.map(({ kind, locations }, groupIndex) => (
    <LabeledGroup key={groupIndex} title={t(`locations.search.groups.${kind}`)}>
      <RowGroup>
        {locations.map((location, index) => (
          <LocationRow key={index} location={location} hasWatchButton />
        ))}
      </RowGroup>
    </LabeledGroup>
  ));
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
        <Suggestions query={deferredQuery} />
        <Footnote icon="lock-outline" text={t('watchlist.privacy')} />
      </ScrollContent>
    </ScreenLayout>
  );
};
