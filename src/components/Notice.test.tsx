import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Notice } from './Notice';

beforeEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

test('a danger notice is announced to screen readers', () => {
  render(<Notice tone="danger" message="Not saved." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not saved.');
});

test('an informational notice is not announced', () => {
  render(<Notice message="Saved on this device." />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
