/** The API as an app calls it. */

export interface Answer {
    status: number;
    headers: Headers;
    /** Parsed when it is JSON, and a Buffer otherwise. */
    body: ReturnType<typeof JSON.parse>;
}

export function apiClient(url: () => string, token?: string) {
    async function call(method: string, path: string, body?: unknown): Promise<Answer> {
        const isJson = body !== undefined && !(body instanceof FormData);
        const response = await fetch(url() + path, {
            method,
            redirect: 'manual',
            headers: {
                ...(token && { authorization: `Bearer ${token}` }),
                ...(isJson && { 'content-type': 'application/json' }),
            },
            body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
        });
        const bytes = Buffer.from(await response.arrayBuffer());
        const answersJson = response.headers.get('content-type')?.startsWith('application/json');
        return {
            status: response.status,
            headers: response.headers,
            body: answersJson ? JSON.parse(`${bytes}`) : bytes,
        };
    }

    /** These give the body, and throw on a refusal. Use `call` to look at one. */
    const expectingSuccess = (method: string) => async (path: string, body?: unknown) => {
        const answer = await call(method, path, body);
        if (answer.status >= 400) throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
        return answer.body;
    };
    const get = expectingSuccess('GET');

    return {
        call,
        get,
        post: expectingSuccess('POST'),
        put: expectingSuccess('PUT'),
        patch: expectingSuccess('PATCH'),
        delete: expectingSuccess('DELETE'),
        /** Every row of a list of messages, newest first. */
        async list(folder = 'inbox') {
            const rows = [];
            for (let cursor = ''; cursor !== null;) {
                const page = await get(`/messages?folder=${folder}&cursor=${cursor}`);
                rows.push(...page.items);
                cursor = page.nextCursor;
            }
            return rows;
        },
    };
}

export async function signIn(url: () => string, person?: string, timeZone = 'UTC') {
    const code = person ? `local:${person}` : 'local';
    const { token, user } = await apiClient(url).post('/auth/session', { code, timeZone });
    return { ...apiClient(url, token), token, user };
}

/** A new person who has claimed `local`. */
export async function newUser(url: () => string, local: string, timeZone?: string) {
    const client = await signIn(url, local, timeZone);
    const address = await client.post('/addresses', { local });
    return { ...client, address, email: address.email as string };
}

export type TestUser = Awaited<ReturnType<typeof newUser>>;
