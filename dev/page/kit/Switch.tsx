import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';

interface SwitchProps {
  label: string;
  icon: IconName;
  on: boolean;
  onChange(on: boolean): void;
}

export const Switch = ({ label, icon, on, onChange }: SwitchProps): ReactElement => (
  <button type="button" role="switch" aria-checked={on} className="switch" onClick={() => onChange(!on)}>
    <Icon name={icon} />
    <span className="grow">{label}</span>
    <span className="track" />
  </button>
);
