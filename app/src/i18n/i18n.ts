import { createInstance, type i18n as I18n } from 'i18next';

import { type Language, LANGUAGES } from '../domain/language';
import { NAMESPACES } from './messages';

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        resources: { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name]['en'] };
    }
}

const RESOURCES = Object.fromEntries(
    LANGUAGES.map((language) => [
        language,
        Object.fromEntries(
            Object.entries(NAMESPACES).map(([name, messages]) => [name, messages[language]]),
        ),
    ]),
);

/** Works without React too, for notifications that a background task posts. */
export function createI18n(language: Language): I18n {
    const i18n = createInstance();
    void i18n.init({
        lng: language,
        resources: RESOURCES,
        defaultNS: 'common',
        initAsync: false,
        // Text is rendered as text, never as markup.
        interpolation: { escapeValue: false },
    });
    return i18n;
}
