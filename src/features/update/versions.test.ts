import { getUpdateLevel, mergeVersions } from './versions';

test.each([
  ['1.8.9', 'required'],
  ['1.9', 'available'],
  ['1.10.0', 'none'],
  ['2', 'none'],
])('version %s against minimum 1.9.0 and latest 1.10.0 gives %s', (appVersion, expectedLevel) => {
  const versions = { minSupportedVersion: '1.9.0', latestVersion: '1.10.0' };

  expect(getUpdateLevel(appVersion, versions)).toBe(expectedLevel);
});

test('merging takes the higher of each version', () => {
  const deployment = { minSupportedVersion: '1.2.0', latestVersion: '1.9.0' };
  const org = { minSupportedVersion: '1.0.0', latestVersion: '1.10.0' };

  expect(mergeVersions([deployment, org])).toEqual({
    minSupportedVersion: '1.2.0',
    latestVersion: '1.10.0',
  });
});
