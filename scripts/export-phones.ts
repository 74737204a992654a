/** Bundles the app for iOS and Android, which catches imports that only the web accepts. It needs no native SDK. */
import { execSync } from 'node:child_process';
import { EXPO_ENVIRONMENT } from './expo-environment';

// Hermes's compiler does not run on every processor, and adds nothing to this check.
execSync('npx expo export --platform ios --platform android --no-bytecode --output-dir ../.cache/phones', {
    cwd: 'app',
    stdio: 'inherit',
    env: EXPO_ENVIRONMENT,
});
