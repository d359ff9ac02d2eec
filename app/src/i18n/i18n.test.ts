import { ApiError } from '../api/errors';
import { LANGUAGES, selectLanguage } from '../domain/language';
import { createFormatters } from './formatters';
import { createI18n } from './i18n';
import { NAMESPACES } from './messages';

function listPlaceholders(messages: object | string, key = ''): string[] {
    return typeof messages === 'string'
        ? [...new Set(messages.match(/{{\w+/g))]
              .sort()
              .map((placeholder) => `${key} ${placeholder}`)
        : Object.entries(messages).flatMap(([name, value]) =>
              listPlaceholders(value, `${key}.${name}`),
          );
}

test.each(LANGUAGES.filter((language) => language !== 'en'))(
    '%s has the placeholders of English',
    (language) => {
        const listAll = (code: typeof language | 'en') =>
            Object.entries(NAMESPACES)
                .flatMap(([name, messages]) => listPlaceholders(messages[code], name))
                .sort();

        expect(listAll(language)).toEqual(listAll('en'));
    },
);

test.each([
    [['de-DE', 'sv-FI', 'fi-FI'], 'sv'],
    [['de-DE'], 'en'],
])('a device set to %j gets %s', (languageTags, expected) => {
    expect(selectLanguage(languageTags)).toBe(expected);
});

test.each([
    ['en', 42, '42 m'],
    ['en', 654, '650 m'],
    ['en', 996, '1.0 km'],
    ['fi', 7_420, '7,4 km'],
    ['sv', 1_149_000, '1 149 km'],
] as const)('in %s, %d m reads %s', (language, metres, expected) => {
    expect(createFormatters(createI18n(language)).formatDistance(metres).replace(/\s/g, ' ')).toBe(
        expected,
    );
});

test('an error code without a translation never reaches the user', () => {
    const message = createFormatters(createI18n('en')).formatError(
        new ApiError(418, 'teapot', 'A teapot'),
    );

    expect(message).toBe('Something went wrong. Please try again.');
});
