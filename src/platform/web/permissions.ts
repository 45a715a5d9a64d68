import type { Permission, PermissionStatus } from '../interfaces/system';

type PromptResult = Exclude<PermissionStatus, 'undetermined'>;

async function queryStatus(name: PermissionName): Promise<PermissionStatus> {
  try {
    const { state } = await navigator.permissions.query({ name });
    return state === 'prompt' ? 'undetermined' : state;
  } catch {
    // Older Firefox and Safari releases reject the camera and microphone permission names.
    return 'undetermined';
  }
}

/** A browser has no request API: `showPrompt` uses the capability once and reports the outcome. */
export function createPermission(
  name: PermissionName,
  showPrompt: () => Promise<PromptResult>,
): Permission {
  // Safari keeps reporting `prompt` after an answer that lasts until the page closes.
  let lastPromptResult: PromptResult | undefined;

  async function getStatus() {
    const status = await queryStatus(name);
    return status === 'undetermined' ? (lastPromptResult ?? status) : status;
  }

  return {
    getStatus,
    async request() {
      const status = await getStatus();
      if (status !== 'undetermined') {
        return status;
      }
      lastPromptResult = await showPrompt();
      return lastPromptResult;
    },
  };
}

export function stopStream(stream: MediaStream) {
  stream.getTracks().forEach(track => track.stop());
}

export async function promptForMedia(constraints: MediaStreamConstraints): Promise<PromptResult> {
  try {
    stopStream(await navigator.mediaDevices.getUserMedia(constraints));
    return 'granted';
  } catch (error) {
    const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
    return isDenied ? 'denied' : 'unavailable';
  }
}
