/** A sanitised body in the form that is stored. It is packed while the message is read, which spares the main thread. */
import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';
import type { SanitisedBody } from './sanitising/sanitise';

export function packBody(body: SanitisedBody): Uint8Array {
    return deflateRawSync(JSON.stringify(body), { level: constants.Z_BEST_SPEED });
}

export function unpackBody(packed: Uint8Array): SanitisedBody {
    return JSON.parse(inflateRawSync(packed).toString());
}
