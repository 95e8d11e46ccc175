import type { ComponentType, ReactElement, ReactNode } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ViewStyle } from 'react-native';
import type { Store } from 'tinybase/store';
import type { Catalog } from './domain/catalog';
import type { Conditions } from './domain/conditions';
import type { Coordinates } from './domain/geo';
import type { MapScene } from './domain/mapScene';
import type { Resort, ResortId } from './domain/resort';

/** Everything that the app needs from outside. Each entry point builds one and passes it to `App`. */
export type Ports = {
  catalog: Catalog;
  forecast: ForecastSource;
  fallbackForecast?: ForecastSource;
  storage: Storage;
  location: LocationSource;
  connectivity: Connectivity;
  lifecycle: Lifecycle;
  clock: Clock;
  locale: LocaleSource;
  links: Links;
  haptics: Haptics;
  components: PlatformComponents;
  /** With `null`, no link is an affiliate link. */
  bookingAffiliateId: string | null;
};

export type Unsubscribe = () => void;

export type Clock = {
  getNowMs(): number;
  /** Calls `callback` once after `delayMs`. The returned function cancels the timer. */
  startTimer(delayMs: number, callback: () => void): () => void;
};

export type ForecastRequest = {
  resort: Pick<Resort, 'id' | 'summit' | 'summitElevM'>;
  cached: Conditions | null;
};

export type ForecastBatch = {
  /** A record may omit the past days that its request's `cached` already holds. */
  conditions: Conditions[];
  failedResortIds: ResortId[];
};

export type QuotaEntry = { atMs: number; units: number };

/** Persistent record of quota use, so that pacing holds across restarts. */
export type QuotaLog = {
  readEntries(): readonly QuotaEntry[];
  writeEntries(entries: readonly QuotaEntry[]): void;
};

export type ForecastOptions = {
  /** Aborting drops unsent batches without reporting them. Sent batches still report. */
  signal: AbortSignal;
  quotaLog: QuotaLog;
  onBatch: (batch: ForecastBatch) => void;
  /** Called with the resume time when sending waits for quota, and with `null` when it resumes. */
  onPause: (resumesAtMs: number | null) => void;
};

export type ForecastSource = {
  /** `true` if the source generates its weather. The app then labels it as sample weather. */
  isSample?: boolean;
  /** Resolves after the last `onBatch` call. Never rejects. */
  fetchConditions(requests: readonly ForecastRequest[], options: ForecastOptions): Promise<void>;
};

export type StoreName = 'user' | 'cache';

/** No method rejects, and nothing is written except by `save`. */
export type StorePersister = {
  /**
   * Nothing saved yet counts as `loaded`. Where other tabs share the storage, a loaded `user`
   * store receives their writes from then on.
   */
  load(): Promise<'loaded' | 'failed'>;
  /** Writes the whole store. Calls may overlap; they complete in order. */
  save(): Promise<'saved' | 'failed'>;
  /** Completes pending saves, then releases listeners. */
  destroy(): Promise<void>;
};

export type Storage = {
  createPersister(name: StoreName, store: Store): StorePersister;
  /** Removes the remains of deleted data from the storage medium. */
  compact(): Promise<'compacted' | 'failed'>;
};

export type LocationResult =
  | { kind: 'found'; position: Coordinates }
  | { kind: 'denied' }
  /** A one-time permission has ended. Asking again shows the prompt. */
  | { kind: 'expired' }
  | { kind: 'failed' };

/** Excludes the time that the permission prompt is open. */
export const POSITION_TIMEOUT_MS = 10_000;

export type LocationSource = {
  /** Reads one coarse position. A read that exceeds `POSITION_TIMEOUT_MS` is `failed`. */
  readPosition(options: { canPrompt: boolean }): Promise<LocationResult>;
};

export type Connectivity = {
  checkOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};

export type Lifecycle = { subscribeToForeground(listener: () => void): Unsubscribe };

export type DeviceLocale = {
  /** BCP 47 tags in order of preference. */
  languageTags: string[];
  /** ISO 3166-1 alpha-2 code. */
  regionCode: string | null;
};

export type LocaleSource = {
  getDeviceLocale(): DeviceLocale;
  /** Declares the language of the page, for screen readers and font selection. Web only. */
  setDocumentLanguage?(languageTag: string): void;
};

export type OpenResult = 'opened' | 'failed';
export type ShareResult = 'shared' | 'copied' | 'dismissed' | 'failed';

/** No method rejects. */
export type Links = {
  /** A path such as `/resort/solden` appended to this prefix reopens the app. */
  appUrlPrefix: string;
  directionsProvider: 'apple' | 'google';
  getInitialUrl(): Promise<string | null>;
  /** Reports the app links that arrive while the app is running. */
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
  openInExternalBrowser(url: string): Promise<OpenResult>;
  openInAppBrowser(url: string): Promise<OpenResult>;
  /** Absent where the platform cannot request other origins. */
  checkReachable?(url: string): Promise<boolean>;
  shareText(text: string): Promise<ShareResult>;
};

export type Haptics = { playSelectionFeedback(): void };

export type SliderProps = {
  accessibilityLabel: string;
  /** An integer from 0 to `maxValue`. */
  value: number;
  maxValue: number;
  isDisabled: boolean;
  colors: { fill: string; track: string; thumb: string };
  /** Called on each step while dragging. */
  onChange: (value: number) => void;
};

export type MapProps = {
  scene: MapScene;
  /** The pin or dot to emphasise. */
  selectedId: string | null;
  onSelect: (id: string) => void;
  isDark: boolean;
  isMotionReduced: boolean;
  colors: { background: string; surface: string; text: string; ring: string; lift: string };
  labels: { map: string; zoomIn: string; zoomOut: string };
};

export type ModalLayerProps = {
  accessibilityLabel: string;
  onRequestClose: () => void;
  children: ReactNode;
};

export type ListHandle = { scrollToOffset(options: { offset: number; animated: boolean }): void };

export type ListProps<Item> = {
  ref: (list: ListHandle | null) => void;
  data: readonly Item[];
  renderItem: (info: { item: Item; index: number }) => ReactElement;
  ListHeaderComponent: ReactElement;
  ListEmptyComponent: ReactElement;
  ListFooterComponent: ReactElement;
  contentContainerStyle: ViewStyle;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** A list behind a sheet cannot scroll, so it needs no rows beyond the viewport. */
  isBehindSheet: boolean;
  refreshing: boolean;
  onRefresh: () => void;
};

export type SlideInProps = {
  /** Each change of this value slides `children` into place. */
  trigger: unknown;
  /** The vertical distance to start from. 0 means no movement. */
  offset: number;
  durationMs: number;
  children: ReactNode;
};

export type PlatformComponents = {
  /** Keys its rows by index, so that a re-sort updates the mounted rows in place. */
  List: <Item>(props: ListProps<Item>) => ReactElement;
  SlideIn: ComponentType<SlideInProps>;
  Slider: ComponentType<SliderProps>;
  /** Fills its parent. */
  Map: ComponentType<MapProps>;
  /** Fills the screen, and confines keyboard and screen reader focus to its children. */
  ModalLayer: ComponentType<ModalLayerProps>;
};
