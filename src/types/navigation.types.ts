import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { WorldEvent } from './event.types';
import type { TheaterId } from './theater.types';

export type TabParamList = {
  Overview: undefined;
  Map: undefined;
  Feed: undefined;
  Theaters: undefined;
  Markets: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  Brief: undefined;
  ItemDetail: { eventId: string };
  FeatureDetail: { featureId: string };
  NoteEditor: { event: WorldEvent };
  Bookmarks: undefined;
  SavedSearches: undefined;
  TheaterDetail: { theaterId: TheaterId };
  ScoringMethod: undefined;
  InstrumentDetail: { symbol: string };
  Settings: undefined;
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
