import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../../components';
import { useAppNavigation } from '../../../navigation';

export function MissingDocumentScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('documents.title')}>
      <EmptyState
        icon="file-remove-outline"
        title={t('documents.viewer.missingTitle')}
        message={t('documents.viewer.missingMessage')}
        action={{
          label: t('documents.viewer.seeDocuments'),
          onPress: () => navigation.popTo('Documents'),
        }}
      />
    </Screen>
  );
}
