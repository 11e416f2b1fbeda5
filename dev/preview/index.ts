import { App } from '@zanat/mobile/App';
import type { Dependencies } from '@zanat/mobile/src/dependencies';
import { createSqlExecutor } from '@zanat/mobile/src/native/sqlite';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { getApiUrl } from './apiUrl';
import { installAppearance } from './standIns/appearance';
import { sharePdf } from './standIns/pdfSharing';
import { secureStorage } from './standIns/secureStorage';
import { installTextInputState } from './standIns/textInputState';

const dependencies: Dependencies = {
  apiUrl: getApiUrl(),
  secureStorage,
  executeSql: createSqlExecutor(),
  sharePdf,
};

installAppearance();
installTextInputState();
registerRootComponent(() => createElement(App, { dependencies }));
