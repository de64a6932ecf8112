/** The props of both `TileMap` and `OutlineMap`. */
export interface MapViewProps {
  /** Called when the base map has loaded. The Map screen falls back after a timeout. */
  onBaseMapLoad(): void;
}
