import type { DashboardView } from '../../../features/dashboards/view';

export interface ViewControlProps {
  view: DashboardView;
  onChange(view: DashboardView): void;
}
