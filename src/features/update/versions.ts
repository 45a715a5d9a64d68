import type { AppConfigRead } from '../../services/generatedApi';

type Versions = Pick<AppConfigRead, 'minSupportedVersion' | 'latestVersion'>;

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

/** Returns the higher of each version, so that an org can raise the deployment's but not lower it. */
export function mergeVersions(sources: (Versions | null)[]): Versions {
  const getHighest = (name: keyof Versions) =>
    sources
      .map(source => source?.[name] ?? '0')
      .reduce((a, b) => (compareVersions(a, b) < 0 ? b : a));
  return {
    minSupportedVersion: getHighest('minSupportedVersion'),
    latestVersion: getHighest('latestVersion'),
  };
}

export function getUpdateLevel(appVersion: string, versions: Versions): UpdateLevel {
  if (compareVersions(appVersion, versions.minSupportedVersion) < 0) {
    return 'required';
  }
  return compareVersions(appVersion, versions.latestVersion) < 0 ? 'available' : 'none';
}
