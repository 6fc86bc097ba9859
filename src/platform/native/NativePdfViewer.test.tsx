import {fireEvent, render, screen} from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import {NativePdfViewer} from './NativePdfViewer';

jest.mock('react-native-pdf', () => 'Pdf');

function renderViewer() {
  const handlers = {onLoad: jest.fn(), onError: jest.fn()};
  render(<NativePdfViewer path="/cache/100% maths.pdf" backgroundColor="white" {...handlers} />);
  return {pdf: screen.UNSAFE_getByType(Pdf), ...handlers};
}

test('the path is percent-encoded, because the library decodes it', () => {
  expect(renderViewer().pdf.props.source).toEqual({uri: 'file:///cache/100%25%20maths.pdf'});
});

test('a completed load reports the page count', () => {
  const {pdf, onLoad} = renderViewer();
  fireEvent(pdf, 'loadComplete', 4, '/cache/100% maths.pdf', {width: 595, height: 842});
  expect(onLoad).toHaveBeenCalledWith(4);
});

test('a failed load reports the error', () => {
  const {pdf, onError} = renderViewer();
  const error = new Error('Load pdf failed.');
  pdf.props.onError(error);
  expect(onError).toHaveBeenCalledWith(error);
});
