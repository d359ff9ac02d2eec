export const LANGUAGES = ['fi', 'sv', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language among BCP 47 `languageTags`, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
    const codes = languageTags.map((tag) => tag.split('-')[0]);
    return codes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';
}
