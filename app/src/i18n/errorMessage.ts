import type { i18n as I18n } from 'i18next';

import { NAMESPACES } from './messages';

/** Translates an error by its `code`, which any namespace can list under `errors`. */
export function getErrorMessage(i18n: I18n, error: unknown): string {
    const code = error instanceof Error && 'code' in error ? error.code : 'unknown';
    const messages = Object.keys(NAMESPACES).map((namespace): unknown =>
        i18n.getResource(i18n.language, namespace, `errors.${String(code)}`),
    );
    return messages.find((message) => typeof message === 'string') ?? i18n.t('errors.unknown');
}
