import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, IconButton, Text } from '../../components';
import { usePreferences } from '../../hooks';
import { AvailableUpdateContext } from './UpdateGate';

/** Offers an optional update until the user dismisses that version. */
export function UpdateBanner() {
  const { t } = useTranslation();
  const update = useContext(AvailableUpdateContext);
  const { dismissedUpdateVersion, dismissUpdate } = usePreferences();
  if (!update || update.version === dismissedUpdateVersion) {
    return null;
  }
  return (
    <View className="flex-row items-center gap-2 bg-primary/12 pl-4 pr-1.5">
      <Icon name="cellphone-arrow-down" size={17} color="primary" />
      <Text variant="secondaryStrong" color="foreground" className="flex-1 py-1">
        {t('auth.update.available', { version: update.version })}
      </Text>
      {update.install && (
        <Button variant="text" label={t('auth.update.install')} onPress={update.install} />
      )}
      <IconButton
        icon="close"
        accessibilityLabel={t('auth.update.dismiss')}
        onPress={() => dismissUpdate(update.version)}
      />
    </View>
  );
}
