import { useEffect, useLayoutEffect, useState, type ComponentType } from 'react';
import { useDispatch } from 'react-redux';
import type { HostState } from '../../src/features/dashboards/messages';
import {
  buildReportQuery,
  DEFAULT_REPORT,
  getToday,
  type ReportName,
  type ReportQuery,
} from '../../src/features/dashboards/view';
import { getDeviceLanguage } from '../../src/i18n/i18n';
import { I18nProvider } from '../../src/i18n/I18nProvider';
import { useFormatters } from '../../src/i18n/useFormatters';
import { generatedApi, type Currency } from '../../src/services/generatedApi';
import { applyColorScheme, applyFontScale, getPalette, getSystemColorScheme } from './appearance';
import type { Host } from './host';
import { createMeasureFormats } from './measureFormats';
import { PageContext, type Page } from './PageContext';
import { ExecutionReport } from './reports/ExecutionReport';
import { OverviewReport } from './reports/OverviewReport';
import { SalesReport } from './reports/SalesReport';
import { ShelfReport } from './reports/ShelfReport';
import { TeamReport } from './reports/TeamReport';

const REPORTS: Record<ReportName, ComponentType<{ query: ReportQuery }>> = {
  overview: OverviewReport,
  sales: SalesReport,
  shelf: ShelfReport,
  execution: ExecutionReport,
  team: TeamReport,
};

function createStandaloneState(): HostState {
  return {
    view: {},
    colorScheme: getSystemColorScheme(),
    fontScale: 1,
    language: getDeviceLanguage(),
    dataVersion: 0,
  };
}

/** The host owns the view. Without a host, the page shows the overview and drills down itself. */
export function DashboardPage({ host, currency }: { host: Host | null; currency: Currency }) {
  const [state, setState] = useState(host ? null : createStandaloneState);

  useEffect(() => {
    const unsubscribe = host?.subscribe(setState);
    host?.send({ type: 'ready' });
    return unsubscribe;
  }, [host]);

  if (!state) {
    return null;
  }
  return (
    <I18nProvider language={state.language}>
      <CurrentReport
        state={state}
        currency={currency}
        changeView={view =>
          host ? host.send({ type: 'changeView', view }) : setState({ ...state, view })
        }
        openAccount={accountId => host?.send({ type: 'openAccount', accountId })}
        openObjective={objectiveId => host?.send({ type: 'openObjective', objectiveId })}
      />
    </I18nProvider>
  );
}

interface CurrentReportProps extends Pick<Page, 'changeView' | 'openAccount' | 'openObjective'> {
  state: HostState;
  currency: Currency;
}

function CurrentReport({ state, currency, ...actions }: CurrentReportProps) {
  const { view, colorScheme, fontScale, language, dataVersion } = state;
  const dispatch = useDispatch();
  const formats = createMeasureFormats(useFormatters(), currency);
  const [initialDataVersion] = useState(dataVersion);

  useLayoutEffect(() => {
    applyColorScheme(colorScheme);
    applyFontScale(fontScale);
    document.documentElement.lang = language;
  }, [colorScheme, fontScale, language]);

  useEffect(() => {
    if (dataVersion !== initialDataVersion) {
      dispatch(generatedApi.util.invalidateTags(['reports']));
    }
  }, [dataVersion, initialDataVersion, dispatch]);

  useEffect(() => {
    window.scrollTo(0, 0);
  }, [view.report, view.marketId, view.distributorId, view.repId]);

  const Report = REPORTS[view.report ?? DEFAULT_REPORT];
  return (
    <PageContext.Provider value={{ view, formats, palette: getPalette(colorScheme), ...actions }}>
      <main className="page">
        <Report query={buildReportQuery(view, getToday())} />
      </main>
    </PageContext.Provider>
  );
}
