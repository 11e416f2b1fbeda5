import { createReadStream, statSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import path from 'node:path';

import { PREVIEW_BUILD_DIRECTORY } from './paths';

// The browser detects the type of images and fonts from their content.
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

/** Serves the built preview. A path that names no file is a route of the app. */
export function createPreviewServer(): Server {
  return createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const requestedPath = path.join(PREVIEW_BUILD_DIRECTORY, pathname);
    const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
    const filePath = isFile ? requestedPath : path.join(PREVIEW_BUILD_DIRECTORY, 'index.html');
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    createReadStream(filePath).pipe(response.setHeader('Content-Type', contentType));
  });
}
