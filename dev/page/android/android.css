.android {
  --status-bar: 30px;
  --home-bar: 20px;
  /* react-native-web puts the app's own dialogs at 9999. */
  --over-app: 10000;
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: hidden;
}

.app-window {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  isolation: isolate;
}

.android .status-bar {
  z-index: var(--over-app);
  gap: 4px;
  height: var(--status-bar);
  padding: 0 22px;
  font-size: 12px;
  font-weight: 500;
}

.count {
  min-width: 16px;
  border-radius: 8px;
  background: var(--primary);
  color: var(--onPrimary);
  font-size: 11px;
  line-height: 16px;
  text-align: center;
}

.home-bar {
  justify-content: center;
  height: var(--home-bar);
}

.home-bar::before {
  content: '';
  width: 104px;
  height: 4px;
  border-radius: 2px;
  background: var(--outline);
}

.over {
  position: fixed;
  inset: var(--status-bar) 0 var(--home-bar);
  z-index: var(--over-app);
  display: flex;
  flex-direction: column;
  overflow: auto;
}

.scrim {
  bottom: 0;
  background: color-mix(in srgb, var(--scrim) 50%, transparent);
}

.prompt {
  align-items: center;
  width: min(312px, 100% - 40px);
  margin: auto;
  padding: 24px;
  border-radius: 28px;
  background: var(--surfaceContainerHigh);
  font-size: 18px;
  text-align: center;
}

.prompt p {
  margin: 6px 0 14px;
}

.prompt .button {
  width: 100%;
  min-height: 48px;
  font-size: 14px;
}

.shade {
  padding: 8px 12px 16px;
  border-radius: 0 0 28px 28px;
  background: var(--surface);
}

.tiles {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  margin-bottom: 6px;
}

.tiles .tile {
  gap: 10px;
  min-height: 60px;
  padding: 8px 12px;
  border-radius: 20px;
  background: var(--surfaceContainerHighest);
  font-weight: 500;
}

.tiles .tile[data-lit='true'] {
  background: var(--tertiaryContainer);
  color: var(--onTertiaryContainer);
}

.tile small {
  display: block;
  font-weight: 400;
}

.system-settings {
  align-items: start;
  gap: 16px;
  padding: 12px 16px;
  background: var(--surface);
}

.system-settings h2 {
  margin: 20px 0 4px;
  font-size: 28px;
  font-weight: 400;
}

.rows {
  display: grid;
  flex: none;
  gap: 2px;
  width: 100%;
  overflow: hidden;
  border-radius: 20px;
}

.rows > button {
  gap: 12px;
  min-height: 60px;
  padding: 0 16px;
  background: var(--tertiaryContainer);
  color: var(--onTertiaryContainer);
  font-size: 16px;
}

.launcher {
  justify-content: space-between;
  padding: 72px 32px 32px;
  background: linear-gradient(var(--surface), var(--tertiaryContainer), var(--surface));
  text-align: center;
}

.launcher p {
  font-size: 18px;
  line-height: 26px;
  text-wrap: balance;
}

.launcher .row {
  justify-content: space-evenly;
}

.disc {
  display: flex;
  padding: 13px;
  border-radius: 50%;
  background: var(--tertiary);
  color: var(--onTertiary);
}

.toast {
  position: fixed;
  inset: auto 24px 112px;
  z-index: var(--over-app);
  display: flex;
  justify-content: center;
  pointer-events: none;
}

.toast span {
  padding: 12px 18px;
  border-radius: 22px;
  background: var(--inverseSurface);
  color: var(--inverseOnSurface);
  animation: vanish 0.3s 3s forwards;
}

.android .screen-off {
  position: fixed;
  inset: 0;
  z-index: var(--over-app);
  justify-content: center;
  background: black;
  color: darkgray;
}

.elsewhere {
  margin: 0;
  padding: 40vh 32px 0;
  text-align: center;
  animation: vanish 0.3s 1s reverse backwards;
}

@keyframes vanish {
  to {
    opacity: 0;
  }
}
