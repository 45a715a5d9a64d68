import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../components';
import { useOpenSection } from './hooks';

const ICONS = { denied: 'lock-outline', notFound: 'map-marker-question-outline' } as const;

/** Replaces a screen that the user may not open, or that does not exist. */
export function UnavailableScreen({ reason }: { reason: keyof typeof ICONS }) {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon={ICONS[reason]}
        title={t(`common.states.${reason}Title`)}
        message={t(`common.states.${reason}Message`)}
        action={{ label: t('common.navigation.goHome'), onPress: () => openSection('Home') }}
      />
    </Screen>
  );
}

export function NotFoundScreen() {
  return <UnavailableScreen reason="notFound" />;
}
