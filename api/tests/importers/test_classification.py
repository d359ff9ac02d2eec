import pytest

from tuvalle.importers.classification import classify_name, read_access_type_from_name


@pytest.mark.parametrize(
    ("name", "expected_category"),
    [
        ("Kotavaaran laavu", "lean_to"),
        ("Kotalammen kota", "kota"),
        ("Kotalankylän grillikatos", "campfire"),
        ("Suvannon kotalaavu", "lean_to"),
        ("Suvannon laavukota", "kota"),
        ("SUVANNON TURVEKAMMI", "kota"),
        ("Skatans vindskydd", "lean_to"),
        ("Suvannon nuotiopaikka ja laavu", "lean_to"),
        ("Suvannon laavu ja varaussauna", "lean_to"),
        ("Suvannon autiotuvan tulentekopaikka", "campfire"),
        ("Suvannon autiotupa", "wilderness_hut"),
        ("Aurinkotupa laavu", "lean_to"),
        ("Suvannon rantasauna", "sauna"),
        ("Saunalahti", None),
        ("Laavuvaara", None),
    ],
)
def test_classifies_by_word_ending(name, expected_category):
    assert classify_name(name) == expected_category


@pytest.mark.parametrize(
    ("name", "category", "expected_type"),
    [
        ("Suvannon autiotupa", "wilderness_hut", "open"),
        ("Suvannon varaustupa", "wilderness_hut", "reservation"),
        ("Suvannon vuokrakämppä", "wilderness_hut", "reservation"),
        ("Suvannon päivätupa", "wilderness_hut", "day_use"),
        ("Suvannon varattava kota", "kota", "reservation"),
        ("Suvannon kota, vuokrattavissa", "kota", "reservation"),
        ("Suvannon varaussauna", "sauna", "reservation"),
        ("Suvannon laavu ja varaussauna", "lean_to", None),
        ("Suvannon autio- ja varaustupa", "wilderness_hut", None),
        ("Suvannon tupa", "wilderness_hut", None),
        ("Autiorannan laavu", "lean_to", None),
        ("Päivärinteen laavu", "lean_to", None),
        ("Varaustupa, pysäköinti", "parking", None),
    ],
)
def test_reads_the_access_type(name, category, expected_type):
    assert read_access_type_from_name(name, category) == expected_type
