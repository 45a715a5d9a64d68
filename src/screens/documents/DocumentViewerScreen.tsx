import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ErrorState, Hero, Screen, Text } from '../../components';
import { getDocumentFile } from '../../features/documents/documentFiles';
import type { SalesDocument } from '../../features/documents/documents';
import { useRemoteFile } from '../../features/downloads/useRemoteFile';
import { selectOpenVisit } from '../../features/visits/visits';
import { useAppSelector, useCurrentUser, useRecord } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { DocumentAdminMenu } from './components/DocumentAdminMenu';
import { DocumentPages, PageControls } from './components/DocumentPages';
import { DownloadState } from './components/DownloadState';
import { MissingDocumentScreen } from './components/MissingDocumentScreen';
import { Presentation } from './components/Presentation';
import { useDocumentSummary } from './useDocumentSummary';

function DocumentViewer({ document }: { document: SalesDocument }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const summary = useDocumentSummary(document);
  const visit = useAppSelector(selectOpenVisit);
  const account = useRecord('accounts', visit?.accountId);
  const { download, uri, startDownload } = useRemoteFile(getDocumentFile(document));
  const [pageNumber, setPageNumber] = useState(1);
  const [mode, setMode] = useState<'viewing' | 'presenting' | 'failed'>('viewing');
  const pagingProps = { document, pageNumber, onPageChange: setPageNumber };

  function renderContent() {
    if (uri === undefined) {
      return <DownloadState title={document.title} download={download} onRetry={startDownload} />;
    }
    if (mode === 'failed') {
      return (
        <ErrorState message={t('documents.viewer.unreadable')} onRetry={() => setMode('viewing')} />
      );
    }
    const pagesProps = { ...pagingProps, uri, onError: () => setMode('failed') };
    if (mode === 'presenting') {
      return <Presentation {...pagesProps} visit={visit} onClose={() => setMode('viewing')} />;
    }
    return (
      <View className="flex-1 gap-3 bg-elevated p-4">
        <DocumentPages {...pagesProps} />
        {account && (
          <Text variant="secondary" className="text-center">
            {t('documents.viewer.loggedTo', { accountName: account.name })}
          </Text>
        )}
      </View>
    );
  }

  return (
    <Screen
      title={t(`documents.kinds.${document.kind}`)}
      hero={<Hero title={document.title} subtitle={summary} />}
      actions={user.isAdmin && <DocumentAdminMenu document={document} />}
      width="wide"
      isScrollable={false}
      footer={
        uri !== undefined && (
          <>
            <PageControls {...pagingProps} />
            <Button
              label={t('documents.viewer.present')}
              icon="presentation-play"
              className="flex-1"
              onPress={() => setMode('presenting')}
            />
          </>
        )
      }
    >
      {renderContent()}
    </Screen>
  );
}

export function DocumentViewerScreen({ route }: ScreenProps<'DocumentViewer'>) {
  const document = useRecord('documents', route.params.documentId);
  return document && !document.archived ? (
    <DocumentViewer key={document.id} document={document} />
  ) : (
    <MissingDocumentScreen />
  );
}
