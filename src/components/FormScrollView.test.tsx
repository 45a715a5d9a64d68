import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, TextInput, type HostInstance, type ScrollView } from 'react-native';

import { FormScrollView } from './FormScrollView';

const testOnIos = Platform.OS === 'ios' ? test : test.skip;

/** Shrinks a form to 300 dp while an input of 100 dp at `inputTop` has the focus. */
function shrinkForm(inputTop: number) {
  const input: Partial<HostInstance> = {
    measureLayout: (_content, onSuccess) => onSuccess(0, inputTop, 320, 100),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as HostInstance);
  const ref = createRef<ScrollView>();
  render(<FormScrollView ref={ref} testID="form" />);
  const form = screen.getByTestId('form');
  // React Native's mock of ScrollView does not set `innerViewRef`.
  form.props.innerViewRef.current = {};
  jest.mocked(ref.current?.scrollTo)?.mockClear();

  fireEvent(form, 'layout', { nativeEvent: { layout: { height: 300 } } });
  return ref.current;
}

testOnIos('an input that the keyboard covers scrolls into view, with a margin', () => {
  expect(shrinkForm(500)?.scrollTo).toHaveBeenCalledWith({ y: 332 });
});

testOnIos('an input above the keyboard stays where it is', () => {
  expect(shrinkForm(50)?.scrollTo).not.toHaveBeenCalled();
});
