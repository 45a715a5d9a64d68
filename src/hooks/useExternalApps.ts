import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { useToast } from '../components';

function buildMapsUrl(address: string): string {
  const query = encodeURIComponent(address);
  return Platform.select({
    ios: `maps://?q=${query}`,
    android: `geo:0,0?q=${query}`,
    default: `https://www.google.com/maps/search/?api=1&query=${query}`,
  });
}

/** Returns functions that open the dialer, mail and maps apps, and resolve to false if none exists. */
export function useExternalApps() {
  const { t } = useTranslation();
  const showToast = useToast();

  async function openUrl(url: string): Promise<boolean> {
    try {
      await Linking.openURL(url);
      return true;
    } catch {
      showToast({ tone: 'danger', message: t('common.states.noAppForLink') });
      return false;
    }
  }

  return {
    dialPhone: (phone: string) => openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`),
    composeEmail: (email: string) => openUrl(`mailto:${email}`),
    openAddress: (address: string) => openUrl(buildMapsUrl(address)),
  };
}
