import { useEffect, useImperativeHandle, useState } from 'react';
import { Pressable, Text, TextInput, View } from 'react-native';

import type {
  DatePickerProps,
  LocalFile,
  MapViewProps,
  PdfViewProps,
  ViewfinderProps,
  WebViewProps,
} from '../../src/platform';

const FAKE_PDF_PAGE_COUNT = 3;

/** Renders each marker as a button. `fireEvent(map, 'regionChange', region)` moves the map. */
export function FakeMapView(props: MapViewProps) {
  const { ref, initialRegion, markers, accessibilityLabel, onRegionChange } = props;
  const [region, moveToRegion] = useState(initialRegion);
  useImperativeHandle(ref, () => ({ moveToRegion }), []);
  useEffect(() => {
    onRegionChange(region);
  }, [region, onRegionChange]);

  return (
    <View testID="map" accessibilityLabel={accessibilityLabel}>
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          accessibilityRole="button"
          accessibilityLabel={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}

/** `fireEvent(pdf, 'pageChange', pageNumber)` simulates a swipe. */
export function FakePdfView({ pageNumber, onLoad }: PdfViewProps) {
  useEffect(() => {
    onLoad(FAKE_PDF_PAGE_COUNT);
  }, [onLoad]);
  return <Text testID="pdf">PDF page {pageNumber}</Text>;
}

/** Renders the URL. `fireEvent(webView, 'message', text)` simulates a message from the page. */
export function createFakeWebView(postedMessages: string[]) {
  return function FakeWebView({ ref, url }: WebViewProps) {
    useImperativeHandle(ref, () => ({ postMessage: message => postedMessages.push(message) }), []);
    return <Text testID="web-view">{url}</Text>;
  };
}

/** `fireEvent.changeText(field, '2027-05-01')` picks a date. */
export function FakeDatePicker({ value, accessibilityLabel, onChange, children }: DatePickerProps) {
  return (
    <View>
      {children}
      <TextInput
        accessibilityLabel={accessibilityLabel}
        value={value ?? ''}
        onChangeText={onChange}
      />
    </View>
  );
}

export function createFakeViewfinder(createPhoto: () => LocalFile) {
  return function FakeViewfinder({ ref, onReady }: ViewfinderProps) {
    useImperativeHandle(ref, () => ({ capturePhoto: async () => createPhoto() }), []);
    useEffect(() => {
      onReady();
    }, [onReady]);
    return <View testID="viewfinder" />;
  };
}
