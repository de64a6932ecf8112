import { ScreenLayout } from '../common/ScreenLayout';

export const BookmarksScreen = () => (
  <ScreenLayout title="Bookmarks">{null}</ScreenLayout>
);
