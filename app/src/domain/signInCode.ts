export const CODE_LENGTH = 6;

/** Returns the digits typed so far, or the code in a pasted line of the e-mail. */
export function extractCode(text: string): string {
    return /\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
