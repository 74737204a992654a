const MB = 1024 * 1024;

export const MAX_ATTACHMENT_BYTES = 25 * MB;
/** Room for MAX_ATTACHMENT_BYTES in base64, and a body. */
export const MAX_MESSAGE_BYTES = 36 * MB;
export const MAX_RECIPIENTS = 100;
export const MAX_ADDRESSES = 10;
export const PAGE_SIZE = 50;
