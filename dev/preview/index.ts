import { App } from '@zanat/mobile/App';
import type { Dependencies } from '@zanat/mobile/src/dependencies';
import { location } from '@zanat/mobile/src/native/location';
import { createSqlExecutor } from '@zanat/mobile/src/native/sqlite';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { enableScreens } from 'react-native-screens';

import { getApiUrl } from './apiUrl';
import { installAccessibilityInfo } from './standIns/accessibilityInfo';
import { installAppearance } from './standIns/appearance';
import { installConnectionEvents } from './standIns/connectionEvents';
import { crashReporter } from './standIns/crashReporter';
import { DateTimePicker } from './standIns/DateTimePicker';
import { uploadFile } from './standIns/fileUpload';
import { openMediaDirectory } from './standIns/mediaDirectory';
import { mediaPicker } from './standIns/mediaPicker';
import { notifier } from './standIns/notifier';
import { installOverflowClipping } from './standIns/overflowClipping';
import { sharePdf } from './standIns/pdfSharing';
import { PinMap } from './standIns/PinMap';
import { secureStorage } from './standIns/secureStorage';
import { shareSheet } from './standIns/shareSheet';
import { installSystemSettings } from './standIns/systemSettings';
import { installTextInputState } from './standIns/textInputState';

const dependencies: Dependencies = {
  apiUrl: getApiUrl(),
  secureStorage,
  executeSql: createSqlExecutor(),
  location,
  PinMap,
  DateTimePicker,
  notifier,
  mediaPicker,
  openMediaDirectory,
  uploadFile,
  shareSheet,
  crashReporter,
  sharePdf,
};

// As on a phone, a tab that is not selected is detached, so its controls cannot take the focus.
enableScreens();
installAccessibilityInfo();
installAppearance();
installConnectionEvents();
installOverflowClipping();
installSystemSettings();
installTextInputState();
registerRootComponent(() => createElement(App, { dependencies }));
