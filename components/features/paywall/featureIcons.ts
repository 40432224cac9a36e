import type { IconName } from '@/components/ui/Icon';
import type { PremiumFeature } from '@/types/premium';

export const iconByFeature: Record<PremiumFeature, IconName> = {
  unlimitedMemories: 'infinity',
  cloudSync: 'cloud',
  calendarSync: 'calendar',
  widgets: 'grid',
  export: 'archive',
};
