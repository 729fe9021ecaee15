import icon from '@hitherly/mobile/assets/icon.png';
import type { ReactElement } from 'react';
import { Image } from 'react-native';

export const AppIcon = ({ size }: { size: number }): ReactElement => (
  <Image source={icon} alt="" style={{ width: size, height: size, borderRadius: size / 2 }} />
);
