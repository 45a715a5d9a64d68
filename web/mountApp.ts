import '@fontsource-variable/inter';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import '../global.css';
import { i18n } from '../src/i18n';
import { enableKeyboardActivation } from './keyboardActivation';
import { enableVirtualListTabOrder } from './virtualListTabOrder';
import './web.css';

const FONTS = ['1em "Inter Variable"', '1em MaterialDesignIcons'];

/** Renders `app` into `#root` with the web client's fonts and styles. */
export function mountApp(app: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('The page has no element with id "root".');

  // Gives inactive tabs `display: none`, which removes their controls from the focus order.
  enableScreens();
  enableKeyboardActivation();
  enableVirtualListTabOrder();
  document.documentElement.lang = i18n.language;
  i18n.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  // A font otherwise loads on first use, which lays out the first screen twice.
  FONTS.forEach(font => Promise.allSettled([document.fonts.load(font)]));
  createRoot(container).render(app);
}
