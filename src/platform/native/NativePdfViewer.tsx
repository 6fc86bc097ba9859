import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewerProps} from '../Pdf';
import {convertPathToUri} from './filePaths';

const FIT_WIDTH = 0;
const PAGE_SPACING = 12;

export function NativePdfViewer({
  path,
  backgroundColor,
  onLoad,
  onError,
}: PdfViewerProps): ReactElement {
  return (
    <Pdf
      source={{uri: convertPathToUri(path)}}
      fitPolicy={FIT_WIDTH}
      spacing={PAGE_SPACING}
      style={[styles.viewer, {backgroundColor}]}
      onLoadComplete={pageCount => onLoad(pageCount)}
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1},
});
