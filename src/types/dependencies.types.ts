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
  /** A metered Wi-Fi network, such as a phone's hotspot, is `other`. */
  getConnectionType(): Promise<'none' | 'wifi' | 'other'>;
}

export interface AppLifecycle {
  /** Calls `listener` with the current state, and then on each change. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface ShareContent {
  title: string;
  message: string;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  /** Opens the app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  /** Resolves when the reader cancels, too. */
  shareText(content: ShareContent): Promise<void>;
}

export interface SharedFile {
  title: string;
  baseName: string;
  extension: 'txt' | 'json';
  text: string;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface Files {
  /** Resolves when the reader cancels, too. */
  shareFile(file: SharedFile): Promise<void>;
  /** Resolves to null when the reader cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Removes the copies that sharing and picking leave in the app's directories. */
  removeTemporaryFiles(): Promise<void>;
}

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface LocalNotification {
  /** A notification replaces a shown one that has the same id. */
  id: string;
  title: string;
  body: string;
  isSilent: boolean;
  /** Names the notification's channel in Android's settings. */
  channelName: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  showNotification(notification: LocalNotification): Promise<void>;
  removeAllNotifications(): Promise<void>;
  /** Resolves to a press that launched the app and that listeners may have missed. */
  getLaunchNotificationId(): Promise<string | null>;
  subscribeToPresses(listener: (notificationId: string) => void): void;
}

/** `signal` is aborted when the system ends the task's time. */
export type BackgroundTask = (signal: AbortSignal) => Promise<void>;

export interface BackgroundTasks {
  /** Call once, while the entry point is evaluated. */
  registerTask(task: BackgroundTask): void;
  setScheduled(isScheduled: boolean): Promise<void>;
  /** True if the system settings forbid the app to run in the background. */
  isRestricted(): Promise<boolean>;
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
  /** Lets pending input and rendering run between the batches of a long computation. `delayMs` defaults to a frame. */
  yieldToEventLoop(delayMs?: number): Promise<void>;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  links: Links;
  files: Files;
  notifications: Notifications;
  backgroundTasks: BackgroundTasks;
  deviceLocale: DeviceLocale;
  /** Applies the app's appearance to the keyboard, the share sheet and the system bars. */
  setSystemAppearance(appearance: Preferences['appearance']): void;
  /** Null in an Android build that has no Google Maps key. */
  TileMap: ComponentType<MapViewProps> | null;
}

export type DatabaseName = 'userStorage' | 'cacheStorage';
