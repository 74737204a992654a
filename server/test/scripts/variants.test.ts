import { afterEach, expect, test, vi } from 'vitest';
import withVariant from '../../../app/app.config';
import { expo } from '../../../app/app.json';

afterEach(() => void vi.unstubAllEnvs());

function settingsFor(variant: string | undefined) {
    vi.stubEnv('APP_VARIANT', variant);
    return withVariant({ config: expo } as Parameters<typeof withVariant>[0]);
}

test('the development app installs beside the production one, which is the default', () => {
    expect(settingsFor(undefined)).toEqual(expo);
    expect(settingsFor('development')).toMatchObject({
        name: `Dev: ${expo.name}`,
        ios: { bundleIdentifier: 'org.pfmail.app.development' },
        android: { package: 'org.pfmail.app.development', allowBackup: false },
    });
    expect(() => settingsFor('staging')).toThrow(/production or development/);
});
