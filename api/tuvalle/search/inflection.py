"""Generates the case forms of Finnish nouns and names.

Everything here is folded text, so vowel harmony needs no rule. The rules generate too much rather
than too little: a form that is not Finnish is never typed.
"""

import re
from collections.abc import Iterator
from enum import Enum, auto
from functools import lru_cache
from typing import NamedTuple


class Case(Enum):
    NOMINATIVE = auto()
    GENITIVE = auto()
    PARTITIVE = auto()
    # The six cases that mean in, at, from or to.
    LOCATIVE = auto()


class Stems(NamedTuple):
    """The two grades of consonant gradation: `lahde`-n and `lahte`-en."""

    weak: str
    strong: str


VOWELS = "aeiouy"
LOCATIVE_ENDINGS = ("ssa", "sta", "lla", "lta", "lle")

# Word endings whose stems do not follow from `GRADATIONS`: ending, weak stem, strong stem.
STEM_RULES = [
    line.split()
    for line in """
        joki joe joke;  maki mae make;  lahti lahde lahte;  lehti lehde lehte
        jarvi jarve jarve;  niemi nieme nieme;  salmi salme salme;  nummi numme numme
        lampi lamme lampe;  korpi korve korpe;  koski koske koske;  saari saare saare
        vuori vuore vuore;  meri mere mere;  suomi suome suome;  kivi kive kive
        tuli tule tule;  hanki hange hanke;  retki retke retke;  kuusi kuuse kuuse
        vesi vede vete;  varsi varre varte;  kasivarsi kasivarre kasivarte
        nen se se;  nen si si;  kangas kankaa kankaa;  pudas putaa putaa;  kaus kaude kaute
        laidun laitume laitume;  rinne rintee rintee;  syote syottee syottee
        paijanne paijantee paijantee;  taipale taipalee taipalee;  virrat virroi virtoi
        kaarre kaartee kaartee;  allas altaa altaa;  tin ttime ttime;  kohde kohtee kohtee
    """.replace("\n", ";").split(";")
    if line.strip()
]

# The consonants before a final vowel, strong and weak. The first match applies.
GRADATIONS = [
    ("kk", "k"), ("pp", "p"), ("tt", "t"), ("nk", "ng"), ("mp", "mm"), ("nt", "nn"),
    ("lt", "ll"), ("rt", "rr"), ("st", "st"), ("sk", "sk"), ("tk", "tk"),
    ("t", "d"), ("p", "v"), ("k", ""),
]  # fmt: skip

# An adjective that starts a name agrees with it: Uusikaupunki, Uudessakaupungissa.
AGREEING_PREFIXES = {
    "uusi": ("uuden", "uutta", "uudessa", "uudesta", "uudella", "uudelta", "uudelle", "uuteen"),
    "iso": ("ison", "isoa", "isossa", "isosta", "isolla", "isolta", "isolle", "isoon"),
}


def weaken_stem(word: str) -> str:
    for strong, weak in GRADATIONS:
        if word[:-1].endswith(strong):
            return word[: -1 - len(strong)] + weak + word[-1]
    return word


def generate_stems(word: str) -> Iterator[Stems]:
    for ending, weak, strong in STEM_RULES:
        if word.endswith(ending):
            prefix = word.removesuffix(ending)
            yield Stems(prefix + weak, prefix + strong)
    if word[-1] in VOWELS:
        yield Stems(word, word)
        yield Stems(weaken_stem(word), word)
        if word[-1] == "e":
            yield Stems(word + "e", word + "e")
    elif not word.endswith("nen"):
        yield Stems(word + "i", word + "i")
        if re.search(f"[{VOWELS}]s$", word):
            # Ylläs: Ylläkse-llä. Varkaus and Pallas take the other two.
            for stem in (word[:-1] + "kse", word[:-1] + word[-2]):
                yield Stems(stem, stem)


def generate_case_forms(stems: Stems) -> Iterator[tuple[str, Case]]:
    weak, strong = stems
    for ending in LOCATIVE_ENDINGS:
        yield weak + ending, Case.LOCATIVE
    for ending in (f"{strong[-1]}n", f"h{strong[-1]}n", "seen"):
        yield strong + ending, Case.LOCATIVE
    yield strong + "a", Case.PARTITIVE
    yield strong + "ta", Case.PARTITIVE
    # The partitive on a consonant stem: Rovanien-tä, Pietarsaar-ta, Orivet-tä.
    if re.search("(se|re|le|me|te)$", strong):
        yield re.sub("m$", "n", strong[:-1]) + "ta", Case.PARTITIVE
    yield weak + "n", Case.GENITIVE
    # The genitive of plural names: Parais-ten, Virt-ain.
    if strong.endswith("si"):
        yield strong[:-1] + "ten", Case.GENITIVE
    if strong.endswith("oi"):
        yield strong[:-2] + "ain", Case.GENITIVE
        yield strong[:-1] + "jen", Case.GENITIVE
        yield strong[:-1] + "ja", Case.PARTITIVE


@lru_cache(maxsize=20_000)
def generate_name_forms(name: str) -> dict[str, Case]:
    """Return the forms of the folded `name`. In a name of several words the last inflects."""
    forms = {
        form: case for stems in generate_stems(name) for form, case in generate_case_forms(stems)
    }
    forms[name + ("tta" if name[-1] == "e" else "ta")] = Case.PARTITIVE
    for prefix, prefix_forms in AGREEING_PREFIXES.items():
        if name.startswith(prefix):
            for form, case in list(forms.items()):
                forms |= {start + form.removeprefix(prefix): case for start in prefix_forms}
    # The Swedish and English genitive.
    forms[name + "s"] = Case.GENITIVE
    forms[name] = Case.NOMINATIVE
    return forms


def generate_plural_forms(stems: Stems) -> Iterator[str]:
    weak, strong = stems
    yield weak + "t"
    if re.search(f"[{VOWELS}]{{2}}$", strong):
        vowels = ["i", strong[-1] + "i"]
    else:
        vowels = {"a": ["i", "oi"], "e": ["i"], "i": ["ei"]}.get(strong[-1], [strong[-1] + "i"])
    for vowel in vowels:
        weak_plural, strong_plural = weak[:-1] + vowel, strong[:-1] + vowel
        yield from (weak_plural + ending for ending in (*LOCATIVE_ENDINGS, "ta", "den"))
        yield from (strong_plural + ending for ending in ("a", "en", "hin", "in", "neen"))
        yield from (strong_plural[:-1] + ending for ending in ("ja", "jen"))


def generate_noun_forms(noun: str) -> set[str]:
    """Return the singular and plural forms of the folded common `noun`."""
    plurals = {form for stems in generate_stems(noun) for form in generate_plural_forms(stems)}
    return (set(generate_name_forms(noun)) | plurals) - {noun + "s"}
