/** The parts of the stand-in phone that keep state, which a test may read and change. */
import { get } from 'node:http';

export const keychain = new Map<string, string>();
export const secureStore = {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
};

type NetworkListener = (state: { isConnected: boolean }) => void;
export const networkListeners = new Set<NetworkListener>();
export const network = {
    addNetworkStateListener(listener: NetworkListener) {
        networkListeners.add(listener);
        return { remove: () => networkListeners.delete(listener) };
    },
};

/** By URI. */
export const files = new Map<string, Buffer>();

/** Serves as both a File and a Directory. */
class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
        this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get contents() {
        return [...files.keys()].filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
    }
    get exists() {
        return this.contents.length > 0;
    }
    create = () => this.write('');
    write = (content: string | Uint8Array) => void files.set(this.uri, Buffer.from(content));
    text = async () => String(files.get(this.uri));

    move = async ({ uri }: Entry) => {
        files.set(uri, files.get(this.uri)!);
        this.delete();
    };
    delete = () => this.contents.forEach((uri) => files.delete(uri));
}
export const fileSystem = {
    File: Entry,
    Directory: Entry,
    Paths: { document: 'file://documents', cache: 'file://cache' },
};

/** React Native's FormData takes a file as its URI. */
export class PhoneFormData extends FormData {
    override append(name: string, value: unknown) {
        if (typeof value === 'string') return super.append(name, value);
        const { uri, type } = value as { uri: string; type: string };
        super.append(name, new Blob([new Uint8Array(files.get(uri)!)], { type }));
    }
}

function redirectOf(url: string): Promise<string> {
    return new Promise((resolve, reject) => {
        get(url, (response) => resolve(response.resume().headers.location!)).on('error', reject);
    });
}

/** Follows the server's redirects until one leads back to the app. */
export const browser = {
    async openAuthSessionAsync(start: string, returnUrl: string) {
        let url = start;
        while (!url.startsWith(returnUrl)) url = await redirectOf(url);
        return { type: 'success', url };
    },
};
