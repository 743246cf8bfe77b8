import type { ReactNode } from 'react';
import type { ColorName } from '@/src/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  iconColor?: ColorName;
}

export function IconButton({ icon, label, onPress, iconColor }: IconButtonProps): ReactNode {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      width="touch"
      alignItems="center"
      borderRadius="field"
    >
      <Icon name={icon} color={iconColor} />
    </Touchable>
  );
}
