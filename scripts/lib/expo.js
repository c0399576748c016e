import path from 'node:path';
import { APP, ROOT } from './paths.js';

/** Describes a run of Expo's command line that contacts none of Expo's services. */
export function expoCommand(args, env = {}) {
  return {
    command: process.execPath,
    args: [path.join(ROOT, 'node_modules/expo/bin/cli'), ...args],
    cwd: APP,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', ...env },
  };
}
