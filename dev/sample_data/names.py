"""Invented Finnish place names: a modifier and a landform, such as Niitty + lahti."""

from random import Random

MODIFIERS = """
    Ahven Aitta Haapa Hanhi Hauki Haukka Heinä Hiekka Hieta Hiiden Hirvi Honka Huuhkaja Ilves
    Jänis Joutsen Kaakkuri Kaita Kala Kallio Kanerva Karhu Kaski Kataja Kettu Kiiski Kirkko
    Kivi Koivu Kontio Korppi Korte Koski Koukku Kuikka Kulta Kurki Kuusi Käärme Lakka Lammas Lehmi
    Leppä Lohi Louhi Lumme Maja Marja Metso Muikku Musta Mylly Mänty Neula Niitty
    Nuotta Näätä Ohra Orava Paju Palo Peura Pihlaja Pirtti Pitkä Puolukka Pyhä Rauta Riihi Risti
    Ruoko Saari Sammal Sauna Saukko Savi Siika Sorsa Suo Susi Syvä Särki Tammi Teeri Terva Tuohi
    Tuomi Tuuli Valkea Varis Vasikka Vehka Vene Vihta
""".split()  # noqa: SIM905

# Each landform's genitive, which consonant gradation makes irregular.
SHORE_GENITIVES = {
    "järvi": "järven",
    "lahti": "lahden",
    "lampi": "lammen",
    "niemi": "niemen",
    "ranta": "rannan",
    "salmi": "salmen",
    "kaarre": "kaarteen",
    "nokka": "nokan",
}
INLAND_GENITIVES = {
    "aho": "ahon",
    "harju": "harjun",
    "kallio": "kallion",
    "kangas": "kankaan",
    "korpi": "korven",
    "kumpu": "kummun",
    "laakso": "laakson",
    "lehto": "lehdon",
    "mäki": "mäen",
    "metsä": "metsän",
    "neva": "nevan",
    "notko": "notkon",
    "puro": "puron",
    "rinne": "rinteen",
    "salo": "salon",
    "suo": "suon",
    "vuori": "vuoren",
}
LAPLAND_GENITIVES = {
    "aapa": "aavan",
    "joki": "joen",
    "jänkä": "jängän",
    "kero": "keron",
    "kuru": "kurun",
    "oja": "ojan",
    "selkä": "selän",
    "tunturi": "tunturin",
    "vaara": "vaaran",
}
LAPLAND_MIN_NORTHING_M = 7_350_000


def generate_genitive_name(random: Random, northing_m: float, is_on_shore: bool = False) -> str:
    """Return a name such as "Niittylahden", to be followed by a noun such as "laavu"."""
    if is_on_shore:
        genitives = SHORE_GENITIVES
    else:
        genitives = LAPLAND_GENITIVES if northing_m > LAPLAND_MIN_NORTHING_M else INLAND_GENITIVES
    landform = random.choice(list(genitives))
    modifier = random.choice(MODIFIERS)
    if modifier.lower() == landform:
        return genitives[landform].capitalize()
    # Finnish puts a hyphen between the parts of a compound where a vowel repeats.
    separator = "-" if modifier[-1] == landform[0] and landform[0] in "aeiouyäö" else ""
    return f"{modifier}{separator}{genitives[landform]}"
