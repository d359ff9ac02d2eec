"""Second guesses at unknown words: typos in category words, and compounds that end in one."""

from dataclasses import replace

from rapidfuzz import process
from rapidfuzz.distance import OSA

from tuvalle.search.text import Token
from tuvalle.search.vocabulary import TERMS

CATEGORY_PHRASES = {phrase for phrase, term in TERMS.items() if term.categories}
CATEGORY_WORDS = sorted({word for phrase in CATEGORY_PHRASES for word in phrase.split()})
MIN_WORD_LENGTH = 4
MIN_MODIFIER_LENGTH = 3
MIN_LENGTH_FOR_TWO_EDITS = 11
# Finnish "saunaton" and Swedish "bastulös" mean the opposite of the word that they resemble.
PRIVATIVE_SUFFIXES = ("ton", "tta", "los", "less", "fri", "free")


def correct_typo(word: str) -> str | None:
    if len(word) < MIN_WORD_LENGTH or word.endswith(PRIVATIVE_SUFFIXES):
        return None
    max_edits = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
    matches = process.extract(word, CATEGORY_WORDS, scorer=OSA.distance, score_cutoff=max_edits)
    for candidate, _distance, _index in matches:
        # Short words are one edit from many others, so they must keep their letters.
        is_distinctive = len(candidate) > MIN_WORD_LENGTH or set(candidate) == set(word)
        if candidate[0] == word[0] and is_distinctive:
            return candidate
    return None


def split_compound(token: Token) -> list[Token] | None:
    """Split "hirsilaavu" into its modifier and the longest category word that ends it."""
    for index in range(MIN_MODIFIER_LENGTH, len(token.folded) - MIN_WORD_LENGTH + 1):
        if token.folded[index:] in CATEGORY_PHRASES:
            boundary = token.start + index
            modifier = replace(token, folded=token.folded[:index], end=boundary)
            head = replace(token, folded=token.folded[index:], start=boundary, starts_clause=False)
            return [modifier, head]
    return None


def reinterpret_token(token: Token) -> list[Token]:
    if correction := correct_typo(token.folded):
        return [replace(token, folded=correction)]
    return split_compound(token) or [token]
