import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_COLORS = {
  primary: { surface: 'accent', pressedSurface: 'accentPressed', text: 'onAccent' },
  secondary: { surface: 'accentSurface', pressedSurface: 'raised', text: 'accent' },
  destructive: { surface: 'warningSurface', pressedSurface: 'raised', text: 'warning' },
  disabled: { surface: 'raised', pressedSurface: 'raised', text: 'secondaryText' },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary' | 'destructive';
  icon?: IconName;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
}: ButtonProps): ReactNode {
  const colors = BUTTON_COLORS[disabled ? 'disabled' : variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      color={colors.surface}
      pressedColor={colors.pressedSurface}
      flexDirection="row"
      alignItems="center"
      gap="sm"
      minHeight={52}
      paddingHorizontal="xl"
      paddingVertical="sm"
      borderRadius="pill"
    >
      {icon && <Icon name={icon} size={20} color={colors.text} />}
      <AppText weight="semibold" color={colors.text} textAlign="center" flexShrink={1}>
        {label}
      </AppText>
    </Touchable>
  );
}
