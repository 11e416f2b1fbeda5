import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const SERVER_EXECUTABLE = path.join(SERVER_DIRECTORY, 'bin/dev');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');
export const PREVIEW_BUILD_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');
export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'e2e/screenshots/output');
