import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { usePhone } from '../phoneContext';
import './android.css';
import { Launcher } from './Launcher';
import { PermissionPrompt } from './PermissionPrompt';
import { SettingsScreen } from './SettingsScreen';
import { Shade } from './Shade';
import { StatusBar } from './StatusBar';
import { Toast } from './Toast';

/** All that Android draws around and over an app. */
export function Android({ children }: { children: ReactNode }): ReactElement {
  const { display } = usePhone().system;
  const { on, stack, shadeOpen, prompt } = useStore(display);
  const front = stack.at(-1);

  return (
    <div className="android">
      <StatusBar />
      <div className="app-window" inert={!on || shadeOpen || prompt !== null || front !== undefined}>
        {children}
      </div>
      <button
        className="tappable home-bar"
        aria-label="Leave the app"
        title="Leave the app"
        onClick={() => display.setState({ stack: ['launcher'], shadeOpen: false })}
      />
      {front && (front === 'launcher' ? <Launcher /> : <SettingsScreen screen={front} />)}
      {prompt && <PermissionPrompt {...prompt} />}
      {shadeOpen && <Shade />}
      <Toast />
      {!on && (
        <button className="tappable screen-off" onClick={() => display.setState({ on: true })}>
          The screen is off. Tap to wake it.
        </button>
      )}
    </div>
  );
}
