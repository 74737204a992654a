/** APP_VARIANT picks the app to build. Each variant has its own name and identifier, so a phone can hold both. */
import type { ConfigContext, ExpoConfig } from 'expo/config';

const VARIANTS: Record<string, { namePrefix: string; idSuffix: string } | undefined> = {
    production: { namePrefix: '', idSuffix: '' },
    development: { namePrefix: 'Dev: ', idSuffix: '.development' },
};

/** `config` is app.json. */
export default function withVariant({ config }: ConfigContext): Partial<ExpoConfig> {
    const variant = VARIANTS[process.env.APP_VARIANT || 'production'];
    if (!variant) throw new Error(`APP_VARIANT must be ${Object.keys(VARIANTS).join(' or ')}.`);
    return {
        ...config,
        name: `${variant.namePrefix}${config.name}`,
        ios: { ...config.ios, bundleIdentifier: `${config.ios?.bundleIdentifier}${variant.idSuffix}` },
        android: { ...config.android, package: `${config.android?.package}${variant.idSuffix}` },
    };
}
