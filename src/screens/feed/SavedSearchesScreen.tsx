import { ScreenLayout } from '../common/ScreenLayout';

export const SavedSearchesScreen = () => (
  <ScreenLayout title="SavedSearches">{null}</ScreenLayout>
);
