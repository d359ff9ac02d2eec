import pytest
from sqlalchemy.orm import Session

from tests.search.sentence_table import SENTENCE_DIRECTORY, describe_result, read_sentences
from tuvalle.search.parser import parse_sentence
from tuvalle.search.schemas import ParseRequest

SENTENCES = [row for path in sorted(SENTENCE_DIRECTORY.iterdir()) for row in read_sentences(path)]

INFLECTED_NAMES = {
    "Lahti": "Lahdessa Lahden Lahteen Lahdesta Lahtea Lahtis",
    "Turku": "Turun Turussa Turkuun Turkua Åbo abo",
    "Helsinki": "Helsingissä Helsingin Helsinkiin Helsinkiä Helsingfors",
    "Seinäjoki": "Seinäjoella Seinäjoen Seinäjoelta Seinäjokea",
    "Uusikaupunki": "Uudessakaupungissa Uudenkaupungin Uuteenkaupunkiin Uuttakaupunkia Nystad",
    "Nuuksio": "Nuuksiossa Nuuksion Nuuksioon Nuuksiota",
    "Ylläs": "Ylläksellä Ylläksen Ylläkselle Yllästä",
    "Jyväskylä": "jyvaskyla JYVÄSKYLÄSSÄ jyvaskylan",
    "Tampere": "Tampereella Tampereen Tamperetta",
    "Rovaniemi": "Rovaniemellä Rovaniemen Rovaniemeä Rovanientä",
    "Espoo": "Espoossa Espooseen Espoota",
    "Ii": "Iissä Iin Iihin",
    "Kauniainen": "Kauniaisissa Kauniaisten Kauniaisiin Kauniaisia",
    "Virrat": "Virroilla Virtain Virtojen",
    "Varkaus": "Varkaudessa Varkauden Varkauteen",
    "Orivesi": "Orivedellä Oriveden Orivettä",
    "Riihimäki": "Riihimäellä Riihimäen",
    "Lappeenranta": "Lappeenrannassa Lappeenrannan Lappeenrantaan",
    "Pihtipudas": "Pihtiputaalla Pihtiputaan",
    "Saariselkä": "Saariselällä Saariselän Saariselkää",
    "Ruka": "Rukalla Rukan",
    "Seitseminen": "Seitsemisessä Seitsemisen",
    "Päijänne": "Päijänteellä Päijännettä",
}


@pytest.fixture(scope="module")
def parse(migrated_engine):
    with Session(migrated_engine.execution_options(isolation_level="AUTOCOMMIT")) as session:
        yield lambda text: parse_sentence(session, ParseRequest(text=text))


@pytest.mark.parametrize(("sentence", "expected_labels"), SENTENCES)
def test_parses_a_labelled_sentence(parse, sentence, expected_labels):
    assert describe_result(parse(sentence)) == expected_labels


@pytest.mark.parametrize(("name", "forms"), INFLECTED_NAMES.items())
def test_resolves_every_form_of_a_name(parse, name, forms):
    labels_by_form = {form: describe_result(parse(form)) for form in forms.split()}

    assert labels_by_form == {form: {f"@{name}"} for form in forms.split()}
