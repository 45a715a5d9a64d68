import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, type ReactNode, type Ref } from 'react';
import { Platform, Text } from 'react-native';

import type { MapViewProps } from '../interfaces/location';
import type { WebViewHandle } from '../interfaces/views';
import { DatePicker } from './DatePicker';
import { GoogleMapView } from './GoogleMapView';
import { PdfView } from './PdfView';
import { WebView } from './WebView';

const mockViewCommands = { injectJavaScript: jest.fn(), setPage: jest.fn() };

/** Stands in for a library's native view, and exposes its props and commands. */
function mockCreateView(testID: string) {
  const { createElement, useImperativeHandle } = require('react');
  return function NativeView({ ref, ...props }: { ref?: Ref<unknown>; children?: ReactNode }) {
    useImperativeHandle(ref, () => mockViewCommands);
    return createElement('NativeView', { ...props, testID });
  };
}

jest.mock('react-native-webview', () => ({ WebView: mockCreateView('web-view') }));
jest.mock('react-native-pdf', () => mockCreateView('pdf'));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: mockCreateView('map'),
  Marker: mockCreateView('marker'),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: mockCreateView('calendar'),
  DateTimePickerAndroid: { open: jest.fn() },
}));

beforeEach(() => {
  jest.clearAllMocks();
});

describe('WebView', () => {
  const props = {
    url: 'https://api.example.com/embed#code',
    title: 'Sales',
    onMessage: jest.fn(),
    onError: jest.fn(),
  };

  it('accepts messages from its own origin only', () => {
    render(<WebView {...props} />);

    for (const url of ['https://api.example.com/embed', 'https://api.example.com.example.org/']) {
      fireEvent(screen.getByTestId('web-view'), 'message', { nativeEvent: { url, data: url } });
    }

    expect(props.onMessage.mock.calls).toEqual([['https://api.example.com/embed']]);
  });

  it('posts a message to the window as escaped data', () => {
    const ref = createRef<WebViewHandle>();
    render(<WebView {...props} ref={ref} />);

    ref.current?.postMessage('{"market":"Quad Cities"}');

    expect(mockViewCommands.injectJavaScript).toHaveBeenCalledWith(
      String.raw`window.dispatchEvent(new MessageEvent('message', {"data":"{\"market\":\"Quad Cities\"}"})); true;`,
    );
  });
});

describe('PdfView', () => {
  const props = {
    uri: 'file:///deck.pdf',
    onLoad: jest.fn(),
    onPageChange: jest.fn(),
    onError: jest.fn(),
  };

  it('moves to a page that the caller selects', () => {
    render(<PdfView {...props} pageNumber={1} />);

    screen.rerender(<PdfView {...props} pageNumber={2} />);

    expect(mockViewCommands.setPage).toHaveBeenCalledWith(2);
  });

  it('does not move again after a swipe', () => {
    render(<PdfView {...props} pageNumber={1} />);

    fireEvent(screen.getByTestId('pdf'), 'pageChanged', 2, 5);
    screen.rerender(<PdfView {...props} pageNumber={2} />);

    expect(props.onPageChange).toHaveBeenCalledWith(2);
    expect(mockViewCommands.setPage).not.toHaveBeenCalled();
  });
});

describe('GoogleMapView', () => {
  const props: MapViewProps = {
    initialRegion: { lat: 41, lng: -93, latDelta: 1, lngDelta: 2 },
    markers: [],
    userPosition: null,
    colorScheme: 'light',
    accessibilityLabel: 'Map',
    onRegionChange: jest.fn(),
    onLoadError: jest.fn(),
  };

  it('reports the region after a movement', () => {
    render(<GoogleMapView {...props} />);

    fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
      latitude: 42,
      longitude: -94,
      latitudeDelta: 3,
      longitudeDelta: 4,
    });

    expect(props.onRegionChange).toHaveBeenCalledWith({
      lat: 42,
      lng: -94,
      latDelta: 3,
      lngDelta: 4,
    });
  });

  it('reports an error if the map never becomes ready', () => {
    jest.useFakeTimers();
    render(<GoogleMapView {...props} />);

    act(() => jest.advanceTimersByTime(20_000));

    expect(props.onLoadError).toHaveBeenCalled();
  });
});

describe('DatePicker', () => {
  const onChange = jest.fn();

  function openPicker() {
    render(
      <DatePicker
        value="2027-05-01"
        locale="en"
        colorScheme="light"
        accessibilityLabel="Start"
        onChange={onChange}
      >
        <Text>1 May</Text>
      </DatePicker>,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Start' }));
    return Platform.OS === 'ios'
      ? screen.getByTestId('calendar').props
      : jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];
  }

  it('opens on local midnight of the date', () => {
    expect(openPicker().value).toEqual(new Date(2027, 4, 1));
  });

  it('reports the local date of the selection', () => {
    const { onValueChange } = openPicker();

    act(() => onValueChange({}, new Date(2027, 4, 9, 23, 30)));

    expect(onChange).toHaveBeenCalledWith('2027-05-09');
  });
});
