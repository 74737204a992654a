import { execSync } from 'node:child_process';

export async function buildWeb(): Promise<void> {
    execSync('npx expo export --platform web --output-dir ../dist/web', {
        cwd: 'app',
        stdio: 'inherit',
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
}
