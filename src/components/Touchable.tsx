import { View, type GetProps } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import type { ColorName } from '@/src/theme';

type ContentProps = Omit<GetProps<typeof View>, 'role' | 'onPress' | 'flex' | 'backgroundColor'>;
type StateProps = Pick<PressableProps, 'role' | 'aria-checked' | 'aria-expanded' | 'aria-selected'>;

interface TouchableProps extends Omit<ContentProps, keyof StateProps>, StateProps {
  /** The accessibility label. */
  label: string;
  /** Spoken after `label`. A screen reader does not read the text inside a labelled control. */
  hint?: string;
  onPress(): void;
  flex?: number;
  color?: ColorName;
  pressedColor?: ColorName;
}

/** The base of every control: labelled, large enough for a thumb, and recoloured while pressed. */
export function Touchable({
  label,
  hint,
  onPress,
  disabled,
  flex,
  color,
  pressedColor = 'raised',
  role = 'button',
  'aria-checked': isChecked,
  'aria-expanded': isExpanded,
  'aria-selected': isSelected,
  ...contentProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isChecked}
      aria-expanded={isExpanded}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={() => void onPress()}
      style={{ flex }}
    >
      {({ pressed }) => (
        <View
          flexGrow={1}
          minHeight="touch"
          justifyContent="center"
          backgroundColor={pressed ? pressedColor : color}
          {...contentProps}
        />
      )}
    </Pressable>
  );
}
