import pytest
from hypothesis import given
from hypothesis import strategies as st

from tuvalle.importers.lipas import attributes
from tuvalle.importers.lipas.firewood import read_firewood
from tuvalle.importers.lipas.text import clean_text, split_sentences

FIREWOOD_YES = [
    "Laavu, tulipaikka ja polttopuuvarasto.",
    "Kohteella toimii polttopuuhuolto.",
    "Polttopuut: on",
    "Varustus: laavu, polttopuut, käymälä",
    "Laavulla on polttopuita. Ei jätehuoltoa.",
]
FIREWOOD_NO = [
    "Ei puuhuoltoa",
    "Omat puut mukaan.",
    "Ei käymälää eikä polttopuuhuoltoa.",
    "Polttopuut: ei",
    "Puut on tuotava itse.",
    "Laavu ja puuvaja. Ei puuhuoltoa.",
    "Egen ved medtages.",
]
FIREWOOD_NOT_KNOWN = [
    "Laavu ja puucee, pitkospuut.",
    "Laavu ja liiteri.",
    "Puuhuolto loppuu 2026",
    "Puuhuolto on pysähdyksissä.",
    "Puuhuolto kesäisin.",
    "Puuliiteri (puita ei vielä toimitettu).",
    "Polttopuuvarasto on tyhjä.",
    "Laavulla on lukittu puuvarasto.",
    "Lähin puuvaja, 800 m.",
    "Polttopuut, vapaaehtoinen maksu.",
    "Polttopuuhuolto, mutta ota varmuuden vuoksi omat puut.",
    "Puuhuolto. Ei talvikunnossapitoa.",
    "Tuo sytykkeet ja polttopuut.",
    "Varaa polttopuita.",
    "Rannassa on komeita vanhoja puita.",
    "Puita ei saa kaataa.",
]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        *((text, True) for text in FIREWOOD_YES),
        *((text, False) for text in FIREWOOD_NO),
        *((text, None) for text in FIREWOOD_NOT_KNOWN),
    ],
)
def test_reads_firewood(text, expected):
    assert read_firewood(split_sentences(text)) is expected


def test_repeated_ambiguous_word_does_not_stall_the_reader():
    assert read_firewood(["puut" + " lähevaja" * 100 + " x"]) is None


@given(st.lists(st.sampled_from(FIREWOOD_YES)), st.sampled_from(FIREWOOD_NO), st.randoms())
def test_text_with_a_denial_never_reads_as_firewood(affirmations, denial, random):
    paragraphs = [*affirmations, denial]
    random.shuffle(paragraphs)

    assert read_firewood(split_sentences("\n".join(paragraphs))) is not True


@pytest.mark.parametrize(
    ("text", "access_type", "expected"),
    [
        ("Laavulla saa yöpyä.", None, True),
        ("Laavulla ei saa yöpyä.", None, False),
        ("Leiriytyminen ja yöpyminen kodassa on kielletty.", None, False),
        ("Saari soveltuu yöpymiseen.", None, None),
        ("Voi yöpyä vain hätätilanteessa.", None, None),
        ("Laavu ei sovellu hyvin yöpymiseen.", None, None),
        ("", "open", True),
        ("Yöpyminen kielletty.", "open", False),
        ("", "day_use", False),
        ("", "reservation", None),
    ],
)
def test_reads_overnight(text, access_type, expected):
    assert attributes.read_overnight(split_sentences(text), access_type) is expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Laavu on esteetön.", True),
        ("Pyörätuolilla pääsee laavulle.", True),
        ("Kohde ei ole esteetön.", False),
        ("Laavu, nuotiopaikka ja esteetön käymälä.", None),
        ("Esteetön\npuucee", None),
        ("Laavun wc on esteetön.", None),
        ("Wc ei ole esteetön.", None),
        ("Laavu on esteetön, mutta vaatii avustajan.", None),
        ("Esteetön kota. Ovella on kynnys.", None),
    ],
)
def test_reads_wheelchair(text, expected):
    assert attributes.read_wheelchair(split_sentences(text)) is expected


def test_reads_wheelchair_from_the_name():
    assert attributes.read_wheelchair([], "Kosken esteetön laavu") is True


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Koirat ovat tervetulleita.", True),
        ("Koirien tuominen rannalle on kielletty.", False),
        ("Koirat eivät ole sallittuja.", False),
        ("Opas- ja avustajakoirat ovat tervetulleita.", None),
        ("Kota sijaitsee Koirasaaressa.", None),
    ],
)
def test_reads_dogs(text, expected):
    assert attributes.read_dogs_allowed(split_sentences(text)) is expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Kota on lukossa.", "reservation"),
        ("Tupa on vuokrattavissa ympäri vuoden.", "reservation"),
        ("Päiväkäyttöön tarkoitettu tupa.", "day_use"),
        ("Kota ei ole lukittu.", None),
        ("Vieressä on vuokrattava saunamökki.", None),
        ("Tiellä on lukittu portti.", None),
    ],
)
def test_reads_access_restrictions(text, expected):
    assert attributes.read_access_restriction(split_sentences(text)) == expected


def test_quotes_the_key_of_the_place_and_not_of_a_gate():
    sentences = split_sentences("Puomin avain on kunnalla. Avaimen saa kirjastosta.")

    assert attributes.read_keys_info(sentences) == "Avaimen saa kirjastosta"


def test_quotes_the_cost_of_the_place_and_not_of_fishing():
    sentences = split_sentences("Kalastuslupa 10 €. Vuokra 25,50 € / ilta.")

    assert attributes.read_cost_info(sentences) == "Vuokra 25,50 € / ilta"


@pytest.mark.parametrize(
    ("is_free_use", "cost_info", "expected"),
    [(True, None, True), (False, None, None), (None, "Vuokra 20 €", False), (True, "20 €", None)],
)
def test_reads_free(is_free_use, cost_info, expected):
    assert attributes.read_free(is_free_use, cost_info, None) is expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Laavu. Lisätiedot: info@example.fi, p. 000 1234567.", "Laavu."),
        ("Avaimen antaa Etunimi Sukunimi, puh. +358 00 123 4567.", "Avaimen antaa […]."),
        ("Varaus: kota(at)example.fi tai kirjastosta", "Varaus: […] tai kirjastosta"),
        ("02880 Veikkola, klo 08-16, 01.05.2020", "02880 Veikkola, klo 08-16, 01.05.2020"),
        ("Koordinaatit 62.0641337 23.018217", "Koordinaatit 62.0641337 23.018217"),
    ],
)
def test_removes_only_contact_details(text, expected):
    assert clean_text(text) == expected
