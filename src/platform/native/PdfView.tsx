import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import type { PdfViewProps } from '../interfaces/views';

const FIT_BOTH_DIMENSIONS = 2;

function PagedPdf({ uri, pageNumber, onLoad, onPageChange, onPress, onError }: PdfViewProps) {
  const pdfRef = useRef<PdfRef>(null);
  // A change of the `page` prop redraws the document, which would interrupt a swipe.
  const [initialPageNumber] = useState(pageNumber);
  const visiblePageNumberRef = useRef(pageNumber);

  useEffect(() => {
    if (pageNumber !== visiblePageNumberRef.current) {
      pdfRef.current?.setPage(pageNumber);
    }
  }, [pageNumber]);

  return (
    <Pdf
      ref={pdfRef}
      source={{ uri }}
      page={initialPageNumber}
      horizontal
      enablePaging
      fitPolicy={FIT_BOTH_DIMENSIONS}
      trustAllCerts={false}
      style={styles.pdf}
      onLoadComplete={pageCount => onLoad(pageCount)}
      onPageChanged={newPageNumber => {
        visiblePageNumberRef.current = newPageNumber;
        onPageChange(newPageNumber);
      }}
      onPageSingleTap={() => onPress?.()}
      onError={onError}
    />
  );
}

export function PdfView(props: PdfViewProps) {
  const { width, height } = useWindowDimensions();
  // The native view fits its pages when it loads, so a rotation mounts it again.
  return <PagedPdf key={width > height ? 'landscape' : 'portrait'} {...props} />;
}

const styles = StyleSheet.create({
  pdf: { ...StyleSheet.absoluteFill, backgroundColor: 'transparent' },
});
