import type { Location, Position } from '../../src/platform';

/** Downtown Des Moines, in the demo org's first market. */
export const DEMO_POSITION: Position = { lat: 41.5868, lng: -93.625, accuracyM: 12 };

/** Reports `position` without a prompt, until the user grants or denies the device's location. */
export function createChosenLocation(deviceLocation: Location, position: Position): Location {
  async function getStatus() {
    const status = await deviceLocation.permission.getStatus();
    return status === 'undetermined' ? 'granted' : status;
  }

  return {
    permission: { getStatus, request: getStatus },
    async getPosition(timeoutMs) {
      const status = await deviceLocation.permission.getStatus();
      return status === 'undetermined' ? position : deviceLocation.getPosition(timeoutMs);
    },
  };
}
