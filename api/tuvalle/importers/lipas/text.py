"""Prepares the registry's free text for display and for reading."""

import re
from collections.abc import Iterable

from tuvalle.importers.files.values import LINE_BREAK, MAX_TEXT_LENGTH

REDACTION = "[…]"

EMAIL_ADDRESS = r"(?<![\w.+/-])[\w.+-]{1,64}(?:@| ?\((?:at|ät|a)\) ?)[\w-]{1,64}(?:\.[\w-]+)+"
# Seven digits or more, so that postal codes, dates and opening hours stay.
PHONE_NUMBER = r"(?<![\w./=#-])(?:\+ ?358 ?(?:\(0\))?|\(?0)(?:\)?[ -]{0,3}\d){6,11}(?!\d)"
PERSON_NAME = r"[A-ZÅÄÖ][a-zåäö-]{1,20} [A-ZÅÄÖ][a-zåäö-]{1,30},? \(?"
CONTACT_LABEL = r"\b(?i:p|puh|puhelin|gsm|tel|sähköposti|s-posti)[.:]{0,2} ?"
CONTACT = re.compile(rf"(?:{PERSON_NAME})?(?:{CONTACT_LABEL})?(?:{EMAIL_ADDRESS}|{PHONE_NUMBER})")
# What is left of a sentence that held nothing but contact details.
EMPTY_CONTACT_SENTENCE = re.compile(
    r"(?:^|(?<=[.!?]) )(?:(?:lisätie|tiedustelu|yhtey)\w*:? ?)?(?:\[…\](?:[ ,/]|tai )*)+(?:\.|$)",
    re.IGNORECASE | re.MULTILINE,
)
# A full stop ends no sentence after the abbreviation "n." (about) or inside a number, and a
# line break ends none after "Esteetön", which may describe the toilet on the next line.
SENTENCE_END = re.compile(r"(?<!\bn)(?<!\besim)[.!?](?!\d)|(?<!steetön)(?<!steetön )\n")


def remove_contact_details(text: str) -> str:
    return EMPTY_CONTACT_SENTENCE.sub("", CONTACT.sub(REDACTION, text))


def clean_text(value: object) -> object:
    """Leave a value that is not text for validation to refuse."""
    if not isinstance(value, str):
        return "" if value is None else value
    text = LINE_BREAK.sub("\n", value[:MAX_TEXT_LENGTH].replace("\0", ""))
    return remove_contact_details(text).strip()


def join_paragraphs(paragraphs: Iterable[str]) -> str | None:
    """Editors often paste the same text into several fields."""
    kept_paragraphs: list[str] = []
    for paragraph in paragraphs:
        if paragraph and not any(paragraph in kept for kept in kept_paragraphs):
            kept_paragraphs = [kept for kept in kept_paragraphs if kept not in paragraph]
            kept_paragraphs.append(paragraph)
    return "\n\n".join(kept_paragraphs) or None


def split_sentences(text: str) -> list[str]:
    """Return each distinct sentence once, without its final punctuation."""
    sentences = (" ".join(part.split()) for part in SENTENCE_END.split(text))
    return list(dict.fromkeys(filter(None, sentences)))


def compile_words(*alternatives: str) -> re.Pattern[str]:
    """Match any of `alternatives`, in any letter case, at the start of a word."""
    return re.compile(rf"\b(?:{'|'.join(alternatives)})", re.IGNORECASE)


def combine_verdicts(verdicts: Iterable[bool | None]) -> bool | None:
    """Return the verdict that all sentences agree on. One unclear sentence makes it unknown."""
    distinct_verdicts = set(verdicts)
    return distinct_verdicts.pop() if len(distinct_verdicts) == 1 else None
