import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import type { Dependencies } from './src/dependencies';
import { registerBackgroundTask } from './src/native/backgroundTask';
import { createCrashReporter } from './src/native/crashReporter';
import { DateTimePicker } from './src/native/DateTimePicker';
import { uploadFile } from './src/native/fileUpload';
import { location } from './src/native/location';
import { openMediaDirectory } from './src/native/mediaDirectory';
import { mediaPicker } from './src/native/mediaPicker';
import { createNotifier } from './src/native/notifier';
import { sharePdf } from './src/native/pdfSharing';
import { getPinMapComponent } from './src/native/PinMap';
import { secureStorage } from './src/native/secureStorage';
import { shareSheet } from './src/native/shareSheet';
import { createSqlExecutor } from './src/native/sqlite';
import { receivePushesInBackground } from './src/notifications/PushReceiver';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set; it must be the address of the Zanat server');
}

const dependencies: Dependencies = {
  apiUrl,
  crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  secureStorage,
  executeSql: createSqlExecutor(),
  location,
  PinMap: getPinMapComponent(),
  DateTimePicker,
  notifier: createNotifier(),
  mediaPicker,
  openMediaDirectory,
  uploadFile,
  shareSheet,
  sharePdf,
};

void registerBackgroundTask(() => receivePushesInBackground(dependencies));
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { dependencies }));
