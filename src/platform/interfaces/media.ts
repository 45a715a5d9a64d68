import type { ComponentType, Ref } from 'react';

import type { LocalFile } from './files';
import type { Permission } from './system';

export interface ViewfinderHandle {
  /** Returns a temporary, upright JPEG whose longer side is at most `maxDimension` pixels. */
  capturePhoto(maxDimension: number): Promise<LocalFile>;
}

/** The viewfinder fills its parent. */
export interface ViewfinderProps {
  ref?: Ref<ViewfinderHandle>;
  onReady(): void;
  onError(): void;
}

export interface Camera {
  permission: Permission;
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface PhotoLibrary {
  /**
   * Returns a temporary file downscaled to `maxDimension` pixels, or the original if the device
   * cannot decode its format. Resolves with null on cancellation.
   */
  pickPhoto(maxDimension: number): Promise<LocalFile | null>;
}

export interface DictationListener {
  /** The current hypothesis for the utterance in progress. */
  onPartialResult(text: string): void;
  /** One finished utterance. A pause in speech ends an utterance but not the session. */
  onUtterance(text: string): void;
  /** The recogniser failed and the session has ended. */
  onError(): void;
}

export interface DictationSession {
  /** Resolves after the last `onUtterance` call. */
  stop(): Promise<void>;
}

export interface Dictation {
  isAvailable(): Promise<boolean>;
  start(locale: string, listener: DictationListener): Promise<DictationSession>;
}

export interface Recording {
  /** Returns a temporary audio file. */
  stop(): Promise<LocalFile>;
}

export interface Microphone {
  permission: Permission;
  /** Null where the platform has no on-device recogniser. */
  dictation: Dictation | null;
  startRecording(): Promise<Recording>;
}
