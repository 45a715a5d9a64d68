import type { PDFDocumentProxy } from 'pdfjs-dist';
import {
  type CSSProperties,
  type PointerEvent,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import type { PdfViewProps } from '../interfaces/views';
import { openPdf, renderPage } from './pdfRendering';
import { FILL_STYLE } from './styles';

const MIN_SWIPE_DISTANCE_PX = 48;
const PAGE_OFFSET_BY_KEY: Record<string, number> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  PageDown: 1,
  PageUp: -1,
};
const PAGE_STYLE: CSSProperties = {
  ...FILL_STYLE,
  display: 'grid',
  placeItems: 'center',
  overflow: 'hidden',
  touchAction: 'pan-y pinch-zoom',
  userSelect: 'none',
};

export function PdfView({ uri, pageNumber, onLoad, onPageChange, onPress, onError }: PdfViewProps) {
  const pageRef = useRef<HTMLDivElement>(null);
  const pointerStartXRef = useRef(0);
  const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
  const [bounds, setBounds] = useState<LayoutRectangle | null>(null);
  const reportLoad = useEffectEvent(onLoad);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    const opening = openPdf(uri);
    opening.then(
      openedPdf => {
        if (isCurrent) {
          setPdf(openedPdf);
          reportLoad(openedPdf.numPages);
        }
      },
      () => isCurrent && reportError(),
    );
    return () => {
      isCurrent = false;
      setPdf(null);
      opening.then(openedPdf => openedPdf.destroy()).catch(() => {});
    };
  }, [uri]);

  useEffect(() => {
    if (!pdf || !bounds?.width || !bounds.height) {
      return;
    }
    let isCurrent = true;
    renderPage(pdf, pageNumber, bounds).then(
      canvas => isCurrent && pageRef.current?.replaceChildren(canvas),
      () => isCurrent && reportError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [pdf, pageNumber, bounds]);

  function turnPage(offset: number) {
    const nextPageNumber = pageNumber + offset;
    if (pdf && nextPageNumber >= 1 && nextPageNumber <= pdf.numPages) {
      onPageChange(nextPageNumber);
    }
  }

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    // A screen below the current one stays mounted, without layout.
    if (event.key in PAGE_OFFSET_BY_KEY && pageRef.current?.offsetParent) {
      turnPage(PAGE_OFFSET_BY_KEY[event.key]);
    }
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent) => handleKeyDown(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);

  function handlePointerUp(event: PointerEvent) {
    const distance = event.clientX - pointerStartXRef.current;
    if (Math.abs(distance) >= MIN_SWIPE_DISTANCE_PX) {
      turnPage(-Math.sign(distance));
    } else {
      onPress?.();
    }
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={event => setBounds(event.nativeEvent.layout)}>
      <div
        ref={pageRef}
        style={PAGE_STYLE}
        onPointerDown={event => (pointerStartXRef.current = event.clientX)}
        onPointerUp={handlePointerUp}
      />
    </View>
  );
}
