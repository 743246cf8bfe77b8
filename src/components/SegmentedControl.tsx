import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { COMPACT_FONT_SCALE_LIMIT } from '@/src/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel(option: Value): string;
  onChange(option: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      flexDirection="row"
      borderRadius="pill"
      backgroundColor="raised"
    >
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            label={getOptionLabel(option)}
            onPress={() => onChange(option)}
            flex={1}
            borderRadius="pill"
            color={isSelected ? 'accent' : undefined}
            pressedColor={isSelected ? 'accentPressed' : 'card'}
          >
            <AppText
              weight="semibold"
              color={isSelected ? 'onAccent' : 'secondaryText'}
              textAlign="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {getOptionLabel(option)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
