import { createContext, useContext } from 'react';
import type { DashboardView } from '../../src/features/dashboards/view';
import type { Palette } from './appearance';
import type { MeasureFormats } from './measureFormats';

export interface Page {
  view: DashboardView;
  formats: MeasureFormats;
  palette: Palette;
  changeView(view: DashboardView): void;
  openAccount(accountId: string): void;
  openObjective(objectiveId: string): void;
}

export const PageContext = createContext<Page | null>(null);

export function usePage(): Page {
  const page = useContext(PageContext);
  if (!page) {
    throw new Error('usePage requires a PageContext provider');
  }
  return page;
}
