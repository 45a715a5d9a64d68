/** The dashboard page, which the API server serves and the Dashboards screen embeds. */
import '../configureZod';
import '@fontsource-variable/inter/wght.css';
import './styles/page.css';
import './styles/cards.css';
import './styles/table.css';

import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';
import { I18nProvider } from '../../src/i18n/I18nProvider';
import { applyColorScheme, getSystemColorScheme } from './appearance';
import { ExpiredMessage } from './components/ExpiredMessage';
import { DashboardPage } from './DashboardPage';
import { findHost, forwardInput } from './host';
import { createReportSession } from './store';

async function startPage() {
  const code = new URLSearchParams(window.location.hash.slice(1)).get('code') ?? '';
  window.history.replaceState(null, '', window.location.pathname);
  document.documentElement.dataset.client = window.ReactNativeWebView ? 'phone' : 'web';

  const host = findHost();
  const root = createRoot(document.getElementById('root') as HTMLElement);

  function handleExpiry() {
    if (host) {
      host.send({ type: 'expired' });
      return;
    }
    applyColorScheme(getSystemColorScheme());
    root.render(
      <I18nProvider>
        <ExpiredMessage />
      </I18nProvider>,
    );
  }

  const session = await createReportSession(code, handleExpiry);
  if (session) {
    if (host) {
      forwardInput(host);
    }
    root.render(
      <Provider store={session.store}>
        <DashboardPage host={host} currency={session.currency} />
      </Provider>,
    );
  }
}

startPage();
