import type { Urgency } from '@domain/records';

import type { AccentColor } from './theme';

export const URGENCY_STYLES = {
  very_urgent: { icon: 'chevron-double-up', color: 'danger' },
  urgent: { icon: 'chevron-up', color: 'warning' },
  when_time: { icon: 'clock-outline', color: 'primary' },
  not_urgent: { icon: 'chevron-down', color: 'neutral' },
} as const satisfies Record<Urgency, { icon: string; color: AccentColor }>;
