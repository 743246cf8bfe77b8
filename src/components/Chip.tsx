import type { ReactNode } from 'react';
import { COMPACT_FONT_SCALE_LIMIT } from '@/src/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function Chip({ label, role, isSelected, onPress }: ChipProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      paddingHorizontal="lg"
      borderRadius="pill"
      color={isSelected ? 'accent' : 'raised'}
      pressedColor={isSelected ? 'accentPressed' : 'card'}
    >
      <AppText
        weight="semibold"
        color={isSelected ? 'onAccent' : 'secondaryText'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
