import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { parsePasswordLink, type PasswordLink } from '../../features/auth/passwordLinks';
import { usePlatform } from '../../platform';

/** Returns the invitation or reset link that opened the app. It is undefined until that is known. */
export function usePasswordLink() {
  const { device } = usePlatform();
  const [link, setLink] = useState<PasswordLink | null>();

  useEffect(() => {
    const readInitialLink = async () => parsePasswordLink(await Linking.getInitialURL());
    readInitialLink().then(setLink, () => setLink(null));
    const subscription = Linking.addEventListener('url', ({ url }) =>
      setLink(current => parsePasswordLink(url) ?? current),
    );
    return () => subscription.remove();
  }, []);

  const closeLink = () => {
    device.clearLocation();
    setLink(null);
  };
  return { link, closeLink };
}
