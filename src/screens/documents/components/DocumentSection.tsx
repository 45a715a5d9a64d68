import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Card, Fade, ListRow, RowGroup, SectionTitle } from '../../../components';
import type { SalesDocument } from '../../../features/documents/documents';
import { useAppNavigation } from '../../../navigation';
import { useBreakpoint } from '../../../theme';
import { useDocumentSummary } from '../useDocumentSummary';
import { DocumentCover } from './DocumentCover';
import { DownloadControl } from './DownloadControl';

function DocumentItem({ document }: { document: SalesDocument }) {
  const navigation = useAppNavigation();
  const openDocument = () => navigation.navigate('DocumentViewer', { documentId: document.id });
  const rowProps = {
    title: document.title,
    subtitle: useDocumentSummary(document),
    actions: <DownloadControl document={document} />,
    onPress: openDocument,
  };

  if (document.kind !== 'pitchbook') {
    const coverClassName = 'h-14 w-11 rounded-tag border border-border';
    return (
      <ListRow
        {...rowProps}
        leading={<DocumentCover document={document} className={coverClassName} />}
      />
    );
  }
  return (
    <Card isPadded={false} className="grow">
      {/* The row below is the same action for keyboards and screen readers. */}
      <Pressable aria-hidden tabIndex={-1} className="active:opacity-80" onPress={openDocument}>
        <DocumentCover document={document} className="aspect-video w-full" />
      </Pressable>
      <ListRow {...rowProps} />
    </Card>
  );
}

interface DocumentSectionProps {
  kind: SalesDocument['kind'];
  documents: SalesDocument[];
}

export function DocumentSection({ kind, documents }: DocumentSectionProps) {
  const { t } = useTranslation();
  const { isMedium, isWide } = useBreakpoint();
  if (documents.length === 0) {
    return null;
  }

  const narrowColumnClassName = isMedium ? 'w-1/2' : 'w-full';
  const columnClassName = isWide ? 'w-1/2 xl:w-1/3' : narrowColumnClassName;
  return (
    <>
      <SectionTitle title={t(`documents.sections.${kind}`)} />
      {kind === 'pitchbook' ? (
        <View className="-m-1.5 flex-row flex-wrap">
          {documents.map(document => (
            <View key={document.id} className={`p-1.5 ${columnClassName}`}>
              <Fade style={styles.card}>
                <DocumentItem document={document} />
              </Fade>
            </View>
          ))}
        </View>
      ) : (
        <RowGroup>
          {documents.map(document => (
            <DocumentItem key={document.id} document={document} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
