"""Reads from free text whether firewood is supplied.

A wrong yes sends someone into the winter without wood. So a yes needs a known affirmative phrase,
and no doubt in any sentence about wood: a season, a fee, a condition, a lock or a distance.
"""

from collections.abc import Sequence

from tuvalle.importers.lipas.text import compile_words

WOOD = r"(?:poltto|nuotio)?pu(?:ut|ita)\b"
SUPPLY = r"(?:polt+o)?puu ?huol(?:to|toa|lo\w+)\b"
# A bare "liiteri" is any shed, and a "puukatos" may be a canopy made of wood.
SHED = r"(?:polttopuu ?katos|(?:poltto)?(?:puu|halko) ?(?:varasto|vaja|liiteri))\b"

MENTION = compile_words(
    r"(?:polt+o|nuotio|sytyke)?pu(?:ut|ita|iden|ista)\b",
    r"polt+opu",
    r"(?:puu|halko) ?(?:huol|varas|vaja|liiter|katos|katoks)",
    r"liiter",
    r"klap",
    r"hal(?:ot|koja)\b",
    r"(?:bränn)?ved(?:en)?\b",
    r"firewood",
)
NOT_SUPPLIED = compile_words(
    rf"ei(?:kä)? (?:(?:ole|toimi|järjestetä|\w+ eikä|\w+ tai|\w+ ja|toistaiseksi|enää) ){{0,3}}"
    rf"(?:järjestettyä |varsinaista |säännöllistä )?(?:{SUPPLY}|{WOOD}(?! saa))",
    rf"(?:{SUPPLY}|{WOOD}):? ei(?:vät)?(?:$| ole\b(?! aina| pilko)| toimiteta$| kuulu)",
    r"ingen ved\b",
    r"no firewood\b",
)
BRING_YOUR_OWN = compile_words(
    rf"om(?:at|ia) (?:\w+ (?:tai|ja) )?{WOOD}",
    rf"{WOOD} (?:\w+ ){{0,4}}(?:tuotava|tuoda\b|tuo itse)",
    r"egen ved\b",
    r"own firewood\b",
)
# "Bring your own" then supplements a supply that exists at times.
PARTIAL_SUPPLY = compile_words(
    r"muina|muuten|muulloin|muutoin|lisäksi|myös|varmuuden|varmis|varmasti|pieni|taata|ostaa",
    r"loppu|jos (?:niitä|puita)",
)
# "Puita" also means trees, and after most verbs wood is something to bring or to leave alone.
WOOD_CONTEXT = (
    r"(?:^|(?<=[,:;+&] )|(?<=,)"
    r"|(?:ja|sekä|myös|on|löytyy|löytyvät|toimittaa|\w+(?:ll[aäe]|ss[aä]|vajan)) )"
)
CLAUSE_END = r"(?=$|\s*[,;+&(/]| (?:ja|sekä)\b)"
# Bounded, because a word can match two alternatives and backtracking is then exponential.
AFFIRMATIVE_TAIL = (
    r"(?::? (?:on|ovat|löytyy|löytyvät|toiminnassa|järjestetty|pelaa|valmiina|valmiiksi|saatavilla"
    r"|tarjolla|pilkottu\w*|ympäri ?vuoden|(?:retkeilijöiden|vapaaseen)\b.*"
    r"|(?:lähe|vierei)\w+|\w*(?:liiteri|vaja)(?:s[st][aä])?)){0,8}"
)
SUPPLIED = compile_words(
    rf"(?:(?:poltto)?puu ?huolto\b|{WOOD_CONTEXT}{WOOD}|{SHED}){AFFIRMATIVE_TAIL}{CLAUSE_END}",
    r"puuhuollolla\b",
    r"(?:poltto)?puuhuollosta vastaa",
    r"ved finns$",
)
CONTRADICTING_SUPPLY = compile_words(r"(?:poltto)?puu ?huolto\b|toisinaan|toimitetaan|saatavilla")
DOUBT = compile_words(
    # Negations, conditions and hedges.
    r"ei(?:kä|vät)?\b|ilman\b|jos\b|mikäli|kun\b|vain\b|paitsi|mutta|saatta",
    r"voi(?:vat)? (?:olla|loppu)|pieni määrä|jonkin verran|vähän|niukasti|mär[äk]",
    r"yleensä|useimmiten|joskus|ajoittain|toisinaan|silloin|satunnai|epäsäännöl|harvoin|rajoit",
    r"ehkä|mahdollisesti|tarvittaessa|pyydet|tiedustel|kysy|puuttu|inte\b|ej\b|not?\b",
    # Instructions to the visitor.
    r"^tuo\b|tuothan|ota(?:than)?\b|muista\b|vie(?:thän)?\b|älä|hanki|hae\b|tarvits|kiell|kerä",
    r"omatoimi|itse\b|mukaa|mukana|om(?:at|ia)\b|kasva",
    # Begun, ended or interrupted.
    r"loppu|lopet|päätty|pysähd|keskeyt|tauolla|aloite|alkaa|alkaen|asti\b|saakka|tulossa|suunnit",
    r"tyhj|puret|poist|palan|palo|romaht|entinen|aiemmin|ennen\b|oli\b|(?:19|20)\d\d",
    # Seasons and days.
    r"talvi|talve|kesä(?:i|l|k|ai|n\b)|kevä|syks|syys|sulan|\w*kaudel|\w*kauden|sesonki|viikonlop|arki",
    r"\w+kuu(?:n|sta|ssa|hun)\b",
    # For sale, locked away, for some visitors only, or elsewhere.
    r"\w*maksu|maksa|osta|myy|\w*hinta|€|euro|luk(?:it|os|o)|avai[nm]|vuokra|varaa|asiakka|jäsen",
    r"lähin\b|matkaa|päässä|alkupää|parkki|pysäköinti(?:paikall|alueell)",
    r"\d+ ?k?m\b|(?:\d+ ?|kilo)?metri",
)
# These cast doubt from any sentence, also one that does not mention wood.
NEGLECT = compile_words(
    r"ei (?:ole |enää |varsinaista |säännöllistä )*(?:talvi)?(?:kunnossapi|ylläpi|huol|huolle)",
    r"(?:ylläpidetään|huolletaan) (?:\w+ )?(?:vain|lukuvuo|\w+kuu|kesä)",
    r"(?:ylläpito|huolto) (?:on )?(?:lop|päätty|vain)",
    r"ei (?:ole )?talvella|ei talvisin|vain kesä|käyttökiel|purettu|puretaan",
)


def read_firewood(sentences: Sequence[str]) -> bool | None:
    wood_sentences = [sentence for sentence in sentences if MENTION.search(sentence)]
    if any(NOT_SUPPLIED.search(s) or BRING_YOUR_OWN.search(s) for s in wood_sentences):
        return None if is_denial_contradicted(wood_sentences) else False
    if any(map(DOUBT.search, wood_sentences)) or any(map(NEGLECT.search, sentences)):
        return None
    return True if any(map(SUPPLIED.search, wood_sentences)) else None


def is_denial_contradicted(wood_sentences: Sequence[str]) -> bool:
    """An empty shed does not contradict "Ei puuhuoltoa", but it does contradict "Omat puut"."""
    is_explicit = any(map(NOT_SUPPLIED.search, wood_sentences))
    for sentence in wood_sentences:
        remainder = BRING_YOUR_OWN.sub("", NOT_SUPPLIED.sub("", sentence))
        if is_explicit:
            if CONTRADICTING_SUPPLY.search(remainder):
                return True
        elif PARTIAL_SUPPLY.search(sentence) or SUPPLIED.search(remainder):
            return True
    return False
