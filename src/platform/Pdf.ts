import type {ComponentType} from 'react';

export interface PdfFile {
  /** A temporary file, which the caller moves or deletes. */
  path: string;
  pageCount: number;
}

export interface PdfWriter {
  /** Prints self-contained `html` (images as data URIs) on A4 portrait pages without margins. */
  writePdf(html: string): Promise<PdfFile>;
}

export interface PdfViewerProps {
  path: string;
  backgroundColor: string;
  onLoad(pageCount: number): void;
  onError(error: unknown): void;
}

/** Fills its parent with the scrollable pages of a PDF file. */
export type PdfViewer = ComponentType<PdfViewerProps>;
