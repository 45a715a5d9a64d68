import { Image, StyleSheet, View } from 'react-native';

import { Icon, joinClasses } from '../../../components';
import { getDocumentThumbnail } from '../../../features/documents/documentFiles';
import { isPdf, type SalesDocument } from '../../../features/documents/documents';
import { useRemoteFile } from '../../../features/downloads/useRemoteFile';

interface DocumentCoverProps {
  document: SalesDocument;
  className: string;
}

export function DocumentCover({ document, className }: DocumentCoverProps) {
  const { uri } = useRemoteFile(getDocumentThumbnail(document));
  return (
    <View
      aria-hidden
      className={joinClasses('items-center justify-center overflow-hidden bg-elevated', className)}
    >
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={isPdf(document) ? 'file-document-outline' : 'file-image-outline'} size={26} />
      )}
    </View>
  );
}
