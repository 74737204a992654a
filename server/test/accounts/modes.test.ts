import { once } from 'node:events';
import { get } from 'node:http';
import { expect, test } from 'vitest';
import { readConfig } from '@/runtime/config';
import { testServer } from '../support/fixtures';
import { newMasterKeyFile, realModeSettings } from '../support/real-mode';

test('local mode refuses another Host or Origin', async () => {
    const { url } = await testServer();
    async function statusWith(headers: Record<string, string>) {
        const [response] = await once(get(`${url}/health`, { headers, agent: false }), 'response');
        return response.resume().statusCode;
    }
    expect(await statusWith({ origin: url })).toBe(200);
    expect(await statusWith({ host: 'elsewhere.example' })).toBe(403);
    expect(await statusWith({ origin: 'https://elsewhere.example' })).toBe(403);
});

test('a database made in local mode does not open in real mode', async () => {
    const { env, stop } = await testServer();
    await stop();
    await expect(testServer({ env: { ...env, ...realModeSettings() } })).rejects.toThrow(/made in local mode/);
});

test('a database made in real mode opens neither in local mode nor under another master key', async () => {
    const { env, stop } = await testServer({ env: realModeSettings() });
    await stop();
    await expect(testServer({ env: { ...env, OIDC_ISSUER: undefined } })).rejects.toThrow(/made in real mode/);
    await expect(testServer({ env: { ...env, MASTER_KEY_FILE: newMasterKeyFile() } })).rejects.toThrow(/master key/);
    expect((await (await testServer({ env })).anonymous.call('GET', '/health')).status).toBe(200);
});

test('real mode names its missing settings', () => {
    const env = { ...realModeSettings(), PUBLIC_URL: undefined, POSTMASTER_ADDRESS: ' ' };
    expect(() => readConfig(env)).toThrow(/needs: PUBLIC_URL, POSTMASTER_ADDRESS\./);
});
