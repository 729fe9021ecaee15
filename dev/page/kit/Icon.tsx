import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export const Icon = ({ name, size = 18 }: { name: IconName; size?: number }): ReactElement => (
  <span className="icon" style={{ width: size, height: size }} aria-hidden>
    <MaterialIcons name={name} size={size} color="currentColor" />
  </span>
);
