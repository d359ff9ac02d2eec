"""Folding and tokenization, which make matching independent of case and diacritics."""

import re
import unicodedata
from dataclasses import dataclass

TOKEN_PATTERN = re.compile(r"\d+(?:[.,]\d+)?|[^\W\d_]+(?:['’:][^\W\d_]+)?")
CLAUSE_SEPARATOR_PATTERN = re.compile(r"[,.;!?()]")


@dataclass(frozen=True)
class Token:
    text: str
    folded: str
    start: int
    end: int
    starts_clause: bool

    @property
    def is_capitalized(self) -> bool:
        return self.text[0].isupper()


def fold_word(word: str) -> str:
    """Return `word` in lower case, without diacritics, apostrophes and colons."""
    decomposed = unicodedata.normalize("NFKD", word.casefold())
    return "".join(char for char in decomposed if char.isalnum() or char in ".,")


def tokenize_text(text: str) -> list[Token]:
    """Split `text`, which must be in NFC, into words and numbers. A hyphen separates words."""
    tokens: list[Token] = []
    for match in TOKEN_PATTERN.finditer(text):
        gap = text[tokens[-1].end if tokens else 0 : match.start()]
        starts_clause = bool(CLAUSE_SEPARATOR_PATTERN.search(gap))
        if folded := fold_word(match[0]):
            tokens.append(Token(match[0], folded, match.start(), match.end(), starts_clause))
    return tokens


def fold_text(text: str) -> str:
    """Return the folded words of `text`, separated by single spaces."""
    words = TOKEN_PATTERN.findall(unicodedata.normalize("NFC", text))
    return " ".join(filter(None, map(fold_word, words)))
