import {readFile} from 'node:fs/promises';
import type {IncomingMessage, ServerResponse} from 'node:http';
import path from 'node:path';
import {text as readText} from 'node:stream/consumers';

import {printPdf} from './printPdf';
import {PROJECT_ROOT} from './projectRoot';

/** A release-mode bundle has no hot-reload client. A page reload picks up changed files. */
export const BUNDLE_PATH = '/dev/preview/main.bundle?platform=web&dev=false&minify=false';

const PAGES: Record<string, string> = {
  '/': 'dev/preview/public/frame.html',
  '/app': 'dev/preview/public/app.html',
};

/** `/static/<key>/<file name>` serves a file of the directory. */
const STATIC_DIRECTORIES: Record<string, string> = {
  canvaskit: 'node_modules/canvaskit-wasm/bin/full',
  fonts: 'assets/fonts',
  icons: 'node_modules/@react-native-vector-icons/material-icons/fonts',
  models: 'assets/models',
  onnxruntime: 'node_modules/onnxruntime-web/dist',
  pdfjs: 'node_modules/pdfjs-dist/legacy/build',
  preview: 'dev/preview/public',
  sqljs: 'node_modules/sql.js/dist',
  tesseract: 'node_modules/tesseract.js/dist',
  'tesseract-core': 'node_modules/tesseract.js-core',
  'tesseract-data': 'node_modules/@tesseract.js-data/eng/4.0.0_best_int',
};

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript',
  '.mjs': 'text/javascript',
  '.wasm': 'application/wasm',
};

function findFilePath(pathname: string): string | undefined {
  const [, key = '', fileName = ''] = /^\/static\/([\w-]+)\/(\w[\w.-]*)$/.exec(pathname) ?? [];
  const directory = STATIC_DIRECTORIES[key];
  return directory ? `${directory}/${fileName}` : PAGES[pathname];
}

function sendResponse(response: ServerResponse, contentType: string, body: Promise<Buffer>) {
  body.then(
    bytes => response.writeHead(200, {'Content-Type': contentType}).end(bytes),
    (error: NodeJS.ErrnoException) =>
      response.writeHead(error.code === 'ENOENT' ? 404 : 500).end(error.message),
  );
}

/** Serves the pages, the static files and the PDF printer, and leaves the rest to Metro. */
export function handleRequest(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  const [pathname = ''] = (request.url ?? '').split('?');
  const filePath = findFilePath(pathname);

  if (filePath) {
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    sendResponse(response, contentType, readFile(path.join(PROJECT_ROOT, filePath)));
  } else if (pathname === '/pdf' && request.method === 'PUT') {
    // A page of another origin cannot send PUT without a preflight, which is never approved.
    sendResponse(response, 'application/pdf', readText(request).then(printPdf));
  } else if (pathname === '/bundle.js') {
    response.writeHead(302, {Location: BUNDLE_PATH}).end();
  } else {
    next();
  }
}
