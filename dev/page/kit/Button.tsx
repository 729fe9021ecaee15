import type { ComponentProps, ReactElement } from 'react';
import { Icon, type IconName } from './Icon';

interface ButtonProps extends ComponentProps<'button'> {
  icon?: IconName;
  look?: 'filled' | 'tonal' | 'plain';
}

export const Button = ({ icon, look = 'tonal', children, ...rest }: ButtonProps): ReactElement => (
  <button type="button" className={`button ${look}`} {...rest}>
    {icon && <Icon name={icon} size={16} />}
    {children}
  </button>
);
