import { View } from '@tamagui/core';
import type { ReactNode } from 'react';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  height?: number;
}

export function ProgressBar({ label, progress, height = 6 }: ProgressBarProps): ReactNode {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      height={height}
      borderRadius="pill"
      backgroundColor="hairline"
    >
      <View width={`${percent}%`} height={height} borderRadius="pill" backgroundColor="accent" />
    </View>
  );
}
