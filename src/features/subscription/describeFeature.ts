import type { IconName } from '@/src/components';
import type { LockedFeature } from '@/src/domain';
import type { Translator } from '@/src/i18n';

const FEATURE_ICONS: Record<LockedFeature, IconName> = {
  AI: 'sparkles-outline',
  '3D': 'layers-outline',
  FULLSCREEN: 'expand-outline',
  HISTORY: 'time-outline',
};

export function describeFeature(
  feature: LockedFeature,
  { translate }: Translator,
): { icon: IconName; title: string; description: string } {
  return {
    icon: FEATURE_ICONS[feature],
    title: translate(`feature.name.${feature}`),
    description: translate(`feature.description.${feature}`),
  };
}
