import type { IconName } from '../../components';
import type { InsightCode } from '../../services/generatedApi';
import type { Tone } from '../../theme';

export const INSIGHT_STYLES: Record<InsightCode, { icon: IconName; tone: Tone }> = {
  lapse_risk: { icon: 'store-alert-outline', tone: 'danger' },
  reorder_late: { icon: 'cart-arrow-down', tone: 'warning' },
  new_placement: { icon: 'bottle-wine-outline', tone: 'success' },
  lost_placement: { icon: 'cart-remove', tone: 'danger' },
  shelf_share_falling: { icon: 'trending-down', tone: 'danger' },
  visit_overdue: { icon: 'map-marker-alert-outline', tone: 'primary' },
  objective_ending: { icon: 'target', tone: 'gold' },
};
