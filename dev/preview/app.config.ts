import { version } from '@zanat/mobile/package.json';
import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Zanat',
  slug: 'zanat-preview',
  version,
  platforms: ['web'],
  web: { output: 'single', favicon: '../../mobile/assets/app-icon.png' },
};

export default config;
