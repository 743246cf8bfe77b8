import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { MenuRowLayout, Touchable } from '@/src/components';
import { useColors } from '@/src/theme';

interface SwitchRowProps {
  title: string;
  description?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control; the platform switch only shows its state. */
export function SwitchRow({ title, description, isOn, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={title}
      hint={description}
      onPress={() => onChange(!isOn)}
      borderRadius="field"
    >
      <MenuRowLayout title={title} description={description}>
        <View aria-hidden pointerEvents="none">
          <Switch
            value={isOn}
            thumbColor="white"
            trackColor={{ true: colors.accent, false: colors.outline }}
          />
        </View>
      </MenuRowLayout>
    </Touchable>
  );
}
