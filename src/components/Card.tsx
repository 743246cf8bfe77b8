import { styled, View } from '@tamagui/core';

export const Card = styled(View, {
  backgroundColor: 'card',
  borderRadius: 'card',
  padding: 'lg',
  gap: 'md',
});
