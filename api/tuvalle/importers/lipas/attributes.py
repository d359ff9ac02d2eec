"""Reads the clear statements about overnight stays, access, cost, wheelchairs and dogs.

Each reader takes a text's sentences. A yes must be about the place itself and carry no negation or
condition; anything else is not known.
"""

import re
from collections.abc import Sequence

from tuvalle.importers.lipas.text import combine_verdicts, compile_words
from tuvalle.places.enums import AccessType

SHELTER = r"\w*(?:laavu|kota|kammi|tupa|kämppä)"
PLACE = (
    rf"(?:{SHELTER}|kohde|\w*katos"
    r"|(?:tuli|tulenteko|nuotio|tauko|grilli|uima)?paikka|(?:uima)?ranta)"
)
TO_PLACE = (
    r"(?:\w*(?:laavulle|kodalle|tuvalle|katokselle)|kohteeseen|(?:tuli|nuotio|tauko)?paikalle)"
)
HEDGE = compile_words(
    r"ei(?:kä|vät)?\b|mutta|jos\b|vain\b|paitsi|tarvittaessa|hätä|lähes|melko|osittain|osin\b",
    r"mahdollisimman|käytännössä|haastav|vaativ|avustaj|muuten|lukuun|kynny|porta|rappu|jyrk",
    r"kiel|luva|lupa|sopimuks|tulossa|suunnitteilla",
)

OVERNIGHT_MENTION = compile_words(r"yöp[yi]|yövy|majoitt?u")
OVERNIGHT_REFUSED = compile_words(
    r"(?:yöpyminen|majoittuminen) (?:\S+ ){0,12}(?:kielletty|ei ole (?:sallittu|mahdollista))",
    r"ei (?:(?:ole|saa|voi|mahdu|sovellu|sovi|tarkoitettu|varustettu|\w+ tai) ){0,3}yöpy",
)
OVERNIGHT_ALLOWED = compile_words(
    r"(?:voi|saa|mahtuu|mahdollisuus|mahdollista) (?:myös |\d+ )?yöpy",
    r"(?:soveltuu|sopii|voi käyttää) (?:\w+ ){0,5}yöpymiseen",
    r"yöpyminen (?:\w+ ){0,2}(?:sallittu|mahdollista)",
    r"yöpymiseen (?:tai \w+ )?soveltuva",
    r"yöpymislaavu",
)
# Sleeping in a tent, a boat or a shed says nothing about the shelter.
OTHER_LODGING = compile_words(
    r"teltoi|teltass|telttaa|vene|saar[ie]|alue\b|\w*liiteri|\w*lato|kalliolip|mök[ki]|hotel|asunto"
)

WHEELCHAIR_REFUSED = compile_words(
    rf"^(?:itse )?(?:{PLACE}\b.{{0,40}}? )?ei(?:vät)? (?:ole )?(?:täysin )?esteet(?:ön|tömiä)\b",
    rf"^{TO_PLACE} ei (?:ole esteetöntä|pääse (?:esteettömästi|pyörätuolilla))",
    rf"^(?:{PLACE} )?ei (?:sovellu|sovi) (?:liik\w+(?:rajoit|estei)|pyörätuol)",
)
WHEELCHAIR_ALLOWED = compile_words(
    r"^esteetön(?: (?:kulku|pääsy))?$",
    rf"(?:^|, |avoin ja )esteetön {PLACE}\b",
    rf"^(?:\w+n )?{PLACE} on (?:täysin |myös |rakennettu )?esteet(?:ön|tömäksi)(?:$|,| ja)",
    rf"{TO_PLACE} (?:on )?esteetön (?:kulku|pääsy|reitti)",
    rf"esteetön (?:kulku|pääsy) {TO_PLACE}",
    rf"pyörätuolilla pääsee {TO_PLACE}|{TO_PLACE} pääsee (?:myös )?pyörätuolilla",
    rf"^(?:{PLACE} )?(?:soveltuu|sopii) (?:myös )?liikunta(?:rajoitt|est)eis",
)
WHEELCHAIR_NAME = compile_words(rf"(?<!ei )esteetön {PLACE}$")
WHEELCHAIR_MENTION = compile_words(r"esteet|pyörätuol|liik\w+(?:rajoit|estei)")
# A step or a steep path anywhere in the text outweighs the word "esteetön".
OBSTACLE = compile_words(r"kynny|porta(?:at|ita|iden)|rappu|jyrk|kivikko|juurakko")

DOG_MENTION = compile_words(r"(?:lemmikki)?koir(?:a|at|ia|ien|an|ille)\b|lemmik")
DOGS_REFUSED = compile_words(
    r"(?:koir|lemmik)\w+ (?:(?:ja|tai) \w+ )?(?:(?:tuominen|tuonti|\w+lle|on|ovat) ){0,3}kiel",
    r"(?:koir|lemmik)\w+ ei(?:vät)? (?:saa tuoda|sallita|ole sallittu)",
    r"ei (?:saa tuoda )?(?:koiria|lemmik)",
)
DOGS_ALLOWED = compile_words(
    r"(?:(?:lemmikki)?koirat|lemmikit) (?:ovat )?(?:sallittu|tervetul)",
    r"(?:koirat|koira|lemmikit) (?:on )?(?:pidettävä|tulee pitää) kytket",
)

RESERVED = compile_words(
    rf"^(?:\w+n )?(?:etukäteen )?(?:varattava|vuokrattava|lukittu) (?:\w+ )?{SHELTER}\b",
    rf"^(?:varaus|vuokra|tilaus){SHELTER}\b(?!, avoin)",
    rf"^(?:muutoin |\w+n )?{SHELTER}(?: ja \w+|, joka)? (?:on |ovat )?(?:vain )?"
    r"(?:varattav|vuokrattav|varataan|vuokrataan|lukossa|lukittu|maksullinen)",
    rf"on vuokrattavissa {SHELTER}\b",
    r"^(?:kodan|tuvan|kämpän) (?:ovi (?:on )?luk|avai[nm]|vuokra)",
    r"^(?:käyttö varataan|varattavissa|vuokrattavissa|vuokrataan|lukittu(?:na|$)|avaimen nouto)",
    r"varausperiaatteella|vain varauksella|vaatii varauksen|mutta lukittuna",
)
DAY_USE = compile_words(
    r"^päivätupa\b|^päivälaavu\b|on päivätupa\b",
    r"päiväkäyttöön tarkoitettu|tarkoitettu (?:vain )?päivä(?:käyt|kohte)|vain päivä(?:retk|käyt)",
)
KEY_MENTION = compile_words(r"avain\b|avaime[nt]\b|(?:lukon |ovi)koodi")
# A key to a road barrier, or the codes and keys of something else on the site.
OTHER_LOCK = compile_words(r"\w*port(?:in|ti)|\w*puomi|\w*vene")
COST_MENTION = re.compile(
    r"\d ?(?:€|eur|e/)|\b(?:maksullinen|käyttömaksu|pääsymaksu|vuokra(?:us)?hin[nt])", re.IGNORECASE
)
# Fishing permits, parking and firewood are sold beside places that are free to use.
OTHER_COST = compile_words(r"kalast|pysäköi|parkki|\w*pu(?:ut|ita|ista)\b|astia|alueella myös")
VOLUNTARY = compile_words(r"vapaa?ehtoi")


def read_overnight_sentence(sentence: str) -> bool | None:
    if OVERNIGHT_REFUSED.search(sentence):
        return False
    return True if OVERNIGHT_ALLOWED.search(sentence) and not HEDGE.search(sentence) else None


def list_overnight_sentences(sentences: Sequence[str]) -> list[str]:
    return [
        sentence
        for sentence in sentences
        if OVERNIGHT_MENTION.search(sentence)
        and (OVERNIGHT_REFUSED.search(sentence) or not OTHER_LODGING.search(sentence))
    ]


def read_overnight(sentences: Sequence[str], access_type: AccessType | None) -> bool | None:
    """An open hut is by definition for sleeping in, and a day hut is not."""
    verdicts = [read_overnight_sentence(s) for s in list_overnight_sentences(sentences)]
    if access_type == AccessType.DAY_USE:
        verdicts.append(False)
    elif access_type == AccessType.OPEN and not verdicts:
        verdicts.append(True)
    return combine_verdicts(verdicts)


def read_wheelchair(sentences: Sequence[str], name: str = "") -> bool | None:
    mentions = [sentence for sentence in sentences if WHEELCHAIR_MENTION.search(sentence)]
    is_allowed = WHEELCHAIR_NAME.search(name) or any(map(WHEELCHAIR_ALLOWED.search, mentions))
    if any(map(WHEELCHAIR_REFUSED.search, mentions)):
        return None if is_allowed else False
    has_doubt = any(map(HEDGE.search, mentions)) or any(map(OBSTACLE.search, sentences))
    return True if is_allowed and not has_doubt else None


def read_dogs_sentence(sentence: str) -> bool | None:
    if DOGS_REFUSED.search(sentence):
        return False
    return True if DOGS_ALLOWED.search(sentence) and not HEDGE.search(sentence) else None


def read_dogs_allowed(sentences: Sequence[str]) -> bool | None:
    return combine_verdicts(read_dogs_sentence(s) for s in sentences if DOG_MENTION.search(s))


def read_access_restriction(sentences: Sequence[str]) -> AccessType | None:
    if any(map(RESERVED.search, sentences)):
        return AccessType.RESERVATION
    return AccessType.DAY_USE if any(map(DAY_USE.search, sentences)) else None


def quote_sentences(sentences: Sequence[str]) -> str | None:
    return "\n".join(sentences) or None


def read_keys_info(sentences: Sequence[str]) -> str | None:
    return quote_sentences(
        [s for s in sentences if KEY_MENTION.search(s) and not OTHER_LOCK.search(s)]
    )


def read_cost_info(sentences: Sequence[str]) -> str | None:
    return quote_sentences(
        [s for s in sentences if COST_MENTION.search(s) and not OTHER_COST.search(s)]
    )


def read_free(
    is_free_use: bool | None, cost_info: str | None, access_type: AccessType | None
) -> bool | None:
    """`is_free_use` means no fee and no booking, so False does not prove a fee."""
    if cost_info and not VOLUNTARY.search(cost_info):
        return None if is_free_use or HEDGE.search(cost_info) else False
    return True if is_free_use and access_type != AccessType.RESERVATION else None
