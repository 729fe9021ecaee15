/* Both documents load every stylesheet, so rules go by class and leave the app's own elements alone. */
html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  background: var(--surface);
  color: var(--onSurface);
  /* The fonts that react-native-web gives the app. */
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  font-size: 14px;
}

*,
::before,
::after {
  box-sizing: border-box;
}

.row {
  display: flex;
  align-items: center;
  gap: 6px;
}

.wrap {
  flex-wrap: wrap;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.grow {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}

.hint {
  margin: 0;
  color: var(--onSurfaceVariant);
  font-size: 13px;
  line-height: 18px;
}

.list {
  display: flex;
  flex-direction: column;
  gap: 6px;
  margin: 0;
  padding: 0;
  list-style: none;
}

.icon {
  display: inline-flex;
  flex: none;
}

.card {
  display: flex;
  flex-direction: column;
  gap: 8px;
  min-width: 0;
  padding: 12px 14px;
  border-radius: 16px;
  background: var(--surfaceContainer);
}

.card h3 {
  margin: 0;
  font-size: 14px;
  font-weight: 600;
}

.button,
.switch,
.tappable {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  text-decoration: none;
  cursor: pointer;
}

.button {
  flex: none;
  justify-content: center;
  min-height: 30px;
  padding: 0 11px;
  border-radius: 15px;
  font-size: 13px;
  font-weight: 500;
}

.button.filled {
  background-color: var(--primary);
  color: var(--onPrimary);
}

.button.tonal {
  background-color: var(--secondaryContainer);
  color: var(--onSecondaryContainer);
}

.button.plain {
  padding: 0 8px;
  color: var(--primary);
}

.button:enabled:hover {
  box-shadow: inset 0 0 0 40px color-mix(in srgb, currentColor 10%, transparent);
}

:is(.button, .switch, .tappable):active {
  opacity: 0.75;
}

:is(.button, .tappable, .field):disabled {
  opacity: 0.45;
  cursor: not-allowed;
}

:is(.button, .switch, .tappable, .field, .clip):focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

.switch {
  min-height: 30px;
}

.track {
  flex: none;
  width: 34px;
  height: 20px;
  padding: 2px;
  border: 2px solid var(--outline);
  border-radius: 10px;
}

.track::before {
  content: '';
  display: block;
  width: 12px;
  height: 12px;
  border-radius: 50%;
  background: var(--outline);
  transition: transform 0.15s;
}

[aria-checked='true'] > .track {
  border-color: var(--primary);
  background: var(--primary);
}

[aria-checked='true'] > .track::before {
  background: var(--onPrimary);
  transform: translateX(14px) scale(1.2);
}

.field {
  min-width: 0;
  padding: 6px 10px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--surfaceContainerLowest);
  color: inherit;
  font: inherit;
  resize: none;
}

.field::placeholder {
  color: var(--onSurfaceVariant);
}

.clip {
  display: block;
  max-height: 66px;
  padding: 8px 10px;
  overflow: auto;
  border-radius: 10px;
  background: var(--surfaceContainerHighest);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.clip:empty::before {
  content: 'Empty';
  color: var(--onSurfaceVariant);
  font-style: italic;
}

.file {
  min-height: 24px;
  color: var(--primary);
}

.file:hover .grow {
  text-decoration: underline;
}

.banner {
  display: flex;
  gap: 10px;
  padding: 10px;
  border-radius: 14px;
  background: var(--surfaceContainer);
}

.banner strong {
  font-weight: 600;
}

.banner > div > .row:not(:empty) {
  margin-top: 6px;
}
