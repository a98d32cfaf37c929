.gradient,
.map {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: inherit;
}

.gradient,
.map[data-interactive='false'] {
  pointer-events: none;
}

/* Map */

.map {
  background: light-dark(#efece4, #1d2322);
  fill: none;
  cursor: grab;
  touch-action: none;
}

.map-street {
  stroke: light-dark(#ffffff, #323938);
}

.map-avenue {
  stroke: light-dark(#fbe3a4, #46504e);
}

.map-park {
  fill: light-dark(#cde8c2, #1b3323);
}

.map-river {
  stroke: light-dark(#b4d9f2, #173042);
  stroke-linejoin: round;
}

.map-marker-position {
  color: var(--position);
}

.map-marker-place {
  color: var(--accent);
}

.map-circle {
  fill: currentColor;
  fill-opacity: 0.2;
  stroke: currentColor;
  stroke-opacity: 0.75;
  stroke-width: 1.5;
}

.map-dot {
  fill: var(--position);
  stroke: #ffffff;
  stroke-width: 2.5;
}

.map-pin {
  fill: var(--accent);
  stroke: #ffffff;
  stroke-width: 2;
  stroke-linejoin: round;
}

.map-pin-center {
  fill: var(--text-on-accent);
}

/* Time picker */

.time-picker {
  position: relative;
  flex: none;
  height: 22px;
  padding: 6px 11px;
  border-radius: 9px;
  background: var(--surface-raised);
  color: var(--text-primary);
  font: 17px/22px Outfit-Medium;
  white-space: nowrap;
}

.time-picker:focus-within {
  color: var(--accent-text);
}

.time-picker input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

/* Alert */

.alert-backdrop {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: light-dark(rgb(0 0 0 / 0.25), rgb(0 0 0 / 0.5));
}

.alert {
  display: flex;
  flex-direction: column;
  width: 270px;
  max-height: 80%;
  overflow: hidden;
  border-radius: 14px;
  background: light-dark(#f2f2f2, #262627);
  color: light-dark(#000000, #ffffff);
  font-family: -apple-system, 'Helvetica Neue', Arial, sans-serif;
  text-align: center;
}

.alert-text {
  overflow-y: auto;
  padding: 19px 16px;
  overflow-wrap: anywhere;
}

.alert h2 {
  margin: 0;
  font-size: 17px;
  line-height: 22px;
}

.alert p:not(:empty) {
  margin: 3px 0 0;
  font-size: 13px;
  line-height: 17px;
  white-space: pre-line;
}

.alert p:empty {
  display: none;
}

.alert-buttons {
  display: flex;
  gap: 1px;
  padding-top: 1px;
  background: light-dark(#d1d1d4, #404043);
}

.alert-buttons[data-stacked='true'] {
  flex-direction: column-reverse;
}

.alert button {
  flex: 1;
  min-height: 44px;
  padding: 0 8px;
  border: 0;
  background: light-dark(#f2f2f2, #262627);
  color: light-dark(#007aff, #0a84ff);
  font: inherit;
  font-size: 17px;
  cursor: pointer;
}

.alert button:first-child {
  font-weight: 600;
}

.alert button:active {
  background: light-dark(#dedede, #3a3a3c);
}

.alert button[data-destructive='true'] {
  color: light-dark(#ff3b30, #ff453a);
}
