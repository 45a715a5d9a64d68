import type { ConfigResponse } from '../../services/generatedApi';

export type UpdateLevel = 'none' | 'available' | 'required';

/** Compares dotted versions numerically, so that 1.10 follows 1.9. A missing part counts as 0. */
export function compareVersions(left: string, right: string): number {
  const [leftParts, rightParts] = [left, right].map(version =>
    version.split('.').map(part => parseInt(part, 10) || 0),
  );
  for (let index = 0; index < Math.max(leftParts.length, rightParts.length); index++) {
    const difference = (leftParts[index] ?? 0) - (rightParts[index] ?? 0);
    if (difference !== 0) {
      return difference;
    }
  }
  return 0;
}

export function getUpdateLevel(
  appVersion: string,
  versions: Pick<ConfigResponse, 'minSupportedVersion' | 'latestVersion'>,
): UpdateLevel {
  if (compareVersions(appVersion, versions.minSupportedVersion) < 0) {
    return 'required';
  }
  return compareVersions(appVersion, versions.latestVersion) < 0 ? 'available' : 'none';
}
