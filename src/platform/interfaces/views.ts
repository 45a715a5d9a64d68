import type { ComponentType, ReactNode, Ref } from 'react';

/** Shows one page at a time, fitted to the parent. A horizontal swipe turns the page. */
export interface PdfViewProps {
  uri: string;
  /** Starts at 1. */
  pageNumber: number;
  onLoad(pageCount: number): void;
  onPageChange(pageNumber: number): void;
  onPress?(): void;
  onError(): void;
}

export interface WebViewHandle {
  /** Delivers `message` to the page as a `message` event on `window`. */
  postMessage(message: string): void;
}

/** A WebView on the phone and an iframe on the web. It fills its parent. */
export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  url: string;
  title: string;
  /**
   * Receives strings from the origin of `url` only. The page sends them with
   * `window.ReactNativeWebView.postMessage` where that exists, else `window.parent.postMessage`.
   */
  onMessage(message: string): void;
  onLoad?(): void;
  /** A browser does not report a failed iframe load, so callers also need a timeout. */
  onError(): void;
}

/** Opens the system's date picker on a press on `children`. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  value: string | null;
  minimumDate?: string;
  maximumDate?: string;
  locale: string;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  onChange(date: string): void;
  children: ReactNode;
}

/** Fills its parent. On the web, it takes the keyboard focus on opening and returns it on closing. */
export interface DialogProps {
  isOpen: boolean;
  accessibilityLabel: string;
  /** Called for Android's back button, VoiceOver's escape gesture and the Escape key. */
  onRequestClose(): void;
  children: ReactNode;
}

export type PdfView = ComponentType<PdfViewProps>;
export type WebView = ComponentType<WebViewProps>;
export type DatePicker = ComponentType<DatePickerProps>;
export type Dialog = ComponentType<DialogProps>;
