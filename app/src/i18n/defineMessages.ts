import type { Language } from '../domain/language';

interface Messages {
    [key: string]: string | Messages;
}

/** Makes the compiler require the English keys, and only those, in Finnish and Swedish. */
export function defineMessages<English extends Messages>(messages: {
    en: English;
    fi: NoInfer<English>;
    sv: NoInfer<English>;
}): Record<Language, English> {
    return messages;
}
