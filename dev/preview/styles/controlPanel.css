.panel {
  flex: 0 1 740px;
  box-sizing: border-box;
  max-height: max(100vh, 696px);
  padding: 20px 0 8px;
  overflow-y: auto;
  color: var(--text-primary);
  font: 14px Outfit-Regular;
  scrollbar-width: thin;
}

.panel h1 {
  margin: 0;
  font: 26px Outfit-Bold;
  letter-spacing: -0.4px;
}

.panel header p {
  margin: 2px 0 16px;
  color: var(--text-secondary);
}

.panel-columns {
  columns: 320px;
  column-gap: 12px;
}

.panel-section {
  display: grid;
  gap: 6px;
  margin-bottom: 12px;
  padding: 12px 14px 14px;
  break-inside: avoid;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}

.panel h2 {
  margin: 0 0 2px;
  font: 15px Outfit-SemiBold;
}

.panel-field {
  display: grid;
  grid-template-columns: 1fr 186px;
  align-items: center;
  color: var(--text-secondary);
}

.panel :is(input, select, button) {
  box-sizing: border-box;
  height: 28px;
  padding: 0 10px;
  border: 0;
  border-radius: 9px;
  background: var(--surface-raised);
  color: var(--text-primary);
  font: inherit;
}

.panel select {
  padding-left: 6px;
  border-right: 6px solid transparent;
}

.panel :focus-visible {
  outline: 2px solid var(--accent-text);
}

.panel-chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 2px 0;
}

.panel .panel-chip {
  padding: 0 9px;
  border-radius: 14px;
  font: 13px Outfit-Medium;
  cursor: pointer;
}

.panel .panel-chip:hover {
  background: var(--track);
}

.panel .panel-chip[aria-pressed='true'] {
  background: var(--accent-surface);
  color: var(--accent-text);
}

.panel summary {
  padding: 4px 0;
  color: var(--text-secondary);
  cursor: pointer;
}

/* column-reverse keeps the scroll position at the newest entry. */
.panel-log {
  display: flex;
  flex-direction: column-reverse;
  box-sizing: border-box;
  height: 116px;
  padding: 8px 10px;
  overflow-y: auto;
  border-radius: 10px;
  background: var(--background);
}

.panel-log p {
  margin: auto;
  color: var(--text-secondary);
}

.panel-log ol {
  margin: 0;
  padding-left: 30px;
  font: 13px/20px monospace;
  overflow-wrap: anywhere;
}

.panel-log ol:not(:empty) {
  margin-bottom: auto;
}

.panel-log li:last-child {
  color: var(--accent-text);
}

.panel-log li::marker {
  color: var(--text-secondary);
}
