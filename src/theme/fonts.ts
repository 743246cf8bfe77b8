import type { Language } from '@/src/domain';

/** Pretendard has no Chinese characters. */
export function needsSystemFont(language: Language): boolean {
  return language === 'ja' || language === 'zh';
}

export const FONT_ASSETS = {
  'Pretendard-Regular': require('@/assets/fonts/Pretendard-Regular.otf'),
  'Pretendard-SemiBold': require('@/assets/fonts/Pretendard-SemiBold.otf'),
  'Pretendard-Bold': require('@/assets/fonts/Pretendard-Bold.otf'),
};
