import type { ComponentType } from 'react';
import type { MapViewProps } from './mapView.types';
import type { EventSource, Source } from './source.types';
import type { Preferences } from './user.types';

type Unsubscribe = () => void;

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** One transaction: either all of `entries` are stored or none is. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Clock {
  getNow(): number;
}

export interface Connectivity {
  /** Calls `listener` with the current state, and then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface ShareContent {
  title: string;
  message: string;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  /** Resolves when the reader cancels, too. */
  shareText(content: ShareContent): Promise<void>;
  /** Shares `message` as `<baseName>.txt`, since Android limits the size of shared text. */
  shareTextFile(content: ShareContent & { baseName: string }): Promise<void>;
}

export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  uses24HourClock(): boolean;
}

/** Everything that the app needs from the device and the network. */
export interface Dependencies {
  sources: Source[];
  createFeedSource(feed: { id: string; url: string }): EventSource;
  userStorage: KeyValueStorage;
  cacheStorage: KeyValueStorage;
  clock: Clock;
  /** Lets pending input and rendering run between the batches of a long computation. */
  yieldToEventLoop(): Promise<void>;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  links: Links;
  deviceLocale: DeviceLocale;
  /** Applies the app's appearance to the keyboard, the share sheet and the system bars. */
  setSystemAppearance(appearance: Preferences['appearance']): void;
  /** Null in an Android build that has no Google Maps key. */
  TileMap: ComponentType<MapViewProps> | null;
}
