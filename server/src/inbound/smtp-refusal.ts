export class SmtpRefusal extends Error {
    constructor(
        readonly responseCode: number,
        message: string,
    ) {
        super(message);
    }
}
