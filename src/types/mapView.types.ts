import type { Ref } from 'react';
import type { WorldEvent } from './event.types';
import type { LocationRef } from './location.types';
import type { MapFeature, MapLayer } from './map.types';
import type { Story } from './story.types';

/**
 * In world units unless stated otherwise: Web Mercator scaled to a unit square,
 * with the origin in the north-west. `x` repeats with a period of 1.
 */
export interface Point {
  x: number;
  y: number;
}

export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** In density-independent pixels. */
export interface Size {
  width: number;
  height: number;
}

/** The centre of the view. At zoom 0 the world is 256 pixels wide. */
export type Camera = { x: number; y: number; zoom: number };

export interface Viewport extends Camera, Size {}

export type FeaturesByLayer = Record<MapLayer, readonly MapFeature[]>;

/** Derived from the events, and never stored. */
export interface StoryFeature extends MapFeature {
  story: Story;
  /** The report that gives the story its location. */
  report: WorldEvent;
}

/**
 * `countryLabel` is a country's name with the count of the incidents that have no closer location.
 * A pin is a badge on a stem, which leads up or down from the marker's position.
 */
export type MarkerShape =
  'dot' | 'badge' | 'pinUp' | 'pinDown' | 'disc' | 'capsule' | 'countryLabel';

/** One point feature, or a cluster of one layer. Its size is that of the visible symbol. */
export interface MapMarker extends Point, Size {
  /** The most important member, which gives the marker its identity, position and color. */
  lead: MapFeature;
  /** The members that are in view, `lead` included. */
  features: MapFeature[];
  shape: MarkerShape;
  /** The text of a country label: "Sudan", "SD", or "5 countries" for a group. */
  name?: string;
}

export interface MapOverlays {
  markers: MapMarker[];
  /** Polygons and lines, in drawing order. */
  shapes: MapFeature[];
}

export interface MapViewHandle {
  animateCamera(camera: Camera): void;
}

/** The props of both `TileMap` and `OutlineMap`. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** The view for which `overlays` was built. A map starts at its camera. */
  viewport: Viewport;
  overlays: MapOverlays;
  selectedFeatureId: string | null;
  /** The country or city to outline. */
  selectedLocation?: LocationRef;
  /** Called when the camera stops moving. */
  onCameraChange(camera: Camera): void;
  onMarkerPress(marker: MapMarker): void;
  /** Called for a tap outside every marker. */
  onMapPress(point: Point): void;
  /** Called when the tiles have loaded. The Map screen falls back after a timeout. */
  onBaseMapLoad(): void;
}
