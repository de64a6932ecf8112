import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RecoverableSliceName } from './backup.types';
import type { WorldEvent } from './event.types';
import type { Bounds } from './geo.types';
import type { LocationRef } from './location.types';
import type { ChokepointId } from './shipping.types';
import type { TheaterId } from './theater.types';

export type TabParamList = {
  Overview: undefined;
  Map: { focusBounds: Bounds } | undefined;
  Feed: undefined;
  Theaters: undefined;
  Markets: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  Brief: undefined;
  BriefShare: { period: 'lastVisit' | '24h' | '7d' };
  LocationDetail: { location: LocationRef };
  AddLocation: undefined;
  Watchlist: undefined;
  ChokepointDetail: { chokepointId: ChokepointId };
  /** `snapshot` is shown if the event is neither cached nor bookmarked. */
  ItemDetail: { eventId: string; snapshot?: WorldEvent };
  FeatureDetail: { featureId: string };
  NoteEditor: { event: WorldEvent };
  Bookmarks: undefined;
  SavedSearches: undefined;
  TheaterDetail: { theaterId: TheaterId };
  ScoringMethod: undefined;
  InstrumentDetail: { symbol: string };
  Alerts: undefined;
  AlertOptions: undefined;
  Settings: undefined;
  RestoreBackup: undefined;
  Recovery: { sliceName: RecoverableSliceName };
  DefaultLayers: undefined;
  Sources: undefined;
  SourceDetail: { sourceId: string };
  AddFeed: undefined;
  Log: undefined;
  Credits: undefined;
  Licenses: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;
