import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';

import { UiProviders } from '../../app/UiProviders';
import { TextField } from '../inputs/TextField';
import { FieldScrollView } from './FieldScrollView';

function mockFrame(top, height) {
  return callback => callback(0, top, 390, height);
}

/** Renders a field that spans 400 to 520, in a view that is scrolled by 30. */
function renderField() {
  const ref = createRef();
  render(
    <UiProviders language="en" appearance="light">
      <FieldScrollView ref={ref} testID="scroll-view">
        <TextField label="Note" multiline />
      </FieldScrollView>
    </UiProviders>,
  );
  const scrollView = screen.getByTestId('scroll-view');
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 30 } } });
  View.prototype.measureInWindow.mockImplementation(mockFrame(400, 120));
  ref.current.scrollTo.mockClear();

  function setViewHeight(height) {
    ref.current.getNativeScrollRef.mockReturnValue({
      measureInWindow: mockFrame(0, height),
    });
    fireEvent(scrollView, 'layout');
  }

  const input = screen.getByLabelText('Note');
  return { input, setViewHeight, scrollTo: ref.current.scrollTo };
}

test('scrolls to a focused field that the keyboard covers', () => {
  const { input, setViewHeight, scrollTo } = renderField();
  fireEvent(input, 'focus');

  setViewHeight(450);

  expect(scrollTo).toHaveBeenCalledWith({ y: 108 });
});

test('does not scroll while the focused field is visible', () => {
  const { input, setViewHeight, scrollTo } = renderField();
  fireEvent(input, 'focus');

  setViewHeight(600);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('does not scroll to a field that has lost the focus', () => {
  const { input, setViewHeight, scrollTo } = renderField();
  fireEvent(input, 'focus');
  fireEvent(input, 'blur');

  setViewHeight(450);

  expect(scrollTo).not.toHaveBeenCalled();
});
