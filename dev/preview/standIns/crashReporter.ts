import type { CrashReporter } from '@zanat/mobile/src/dependencies';

export const crashReporter: CrashReporter = {
  reportError: (error) => console.error('Crash report', error),
  setUserId: () => undefined,
};
