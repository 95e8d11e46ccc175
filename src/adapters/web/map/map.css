.map-host .leaflet-container {
  position: absolute;
  inset: 0;
  isolation: isolate;
  background: none;
}

/* The container's own outline would be painted under Leaflet's panes. */
.map-host .leaflet-container:focus-visible::after {
  content: '';
  position: absolute;
  inset: 0;
  z-index: 1000;
  border: 2px solid;
  pointer-events: none;
}

/* Muted tiles leave the strong colours to the pins and dots. */
.map-host .leaflet-tile-pane {
  filter: saturate(0.55);
  opacity: 0.8;
}

.map-host[data-dark='true'] .leaflet-tile-pane {
  filter: invert(1) hue-rotate(180deg) saturate(0.5) brightness(1.3);
  opacity: 0.55;
}

.map-marker-content {
  position: absolute;
  width: max-content;
  line-height: normal;
  transform: translate(-50%, -50%);
}

.map-pin {
  display: block;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  color: inherit;
  cursor: pointer;
  pointer-events: auto;
}

.map-pin:active {
  opacity: 0.7;
}

.map-pin:focus-visible {
  outline: 2px solid;
  outline-offset: 2px;
}

/* Keeps the focused pin unobscured. Leaflet sets the z-index inline. */
.map-host .leaflet-marker-icon:has(:focus-visible) {
  z-index: 1000000 !important;
}

.map-credit {
  position: absolute;
  right: 0;
  bottom: 0;
  padding: 0 6px;
  border-top-left-radius: 6px;
  font:
    11px system-ui,
    sans-serif;
}

.map-credit a {
  display: inline-flex;
  align-items: center;
  min-height: 24px;
  color: inherit;
}
