import contextlib

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tuvalle.importers.files.values import parse_boolean, parse_name, parse_number, parse_text


@given(st.decimals(-10_000_000, 10_000_000, places=6))
def test_decimal_comma_and_grouping_spaces_keep_the_value(number):
    finnish_text = f"{number:,f}".replace(",", "\u00a0").replace(".", ",")

    assert parse_number(finnish_text) == float(number)


@pytest.mark.parametrize("text", ["6.900.000", "1,234.5", "inf", "62,9 N", "1_0"])
def test_refuses_an_ambiguous_number(text):
    with pytest.raises(ValueError, match="is not a number"):
        parse_number(text)


@pytest.mark.parametrize("text", ["ei tietoa", "EI TIEDOSSA", "?", "-", "n/a"])
def test_not_known_is_not_no(text):
    assert parse_boolean(text) is None


@pytest.mark.parametrize("text", ["kyllä?", "-1", "0,1", "+", "ei aina"])
def test_refuses_an_ambiguous_boolean(text):
    with pytest.raises(ValueError, match="is not kyllä/yes"):
        parse_boolean(text)


def test_reads_a_boolean_written_with_a_decimal():
    assert [parse_boolean("1.0"), parse_boolean("0.0")] == [True, False]


def test_html_line_break_becomes_a_newline():
    assert parse_text("Rannalla<br>Ei puita") == "Rannalla\nEi puita"


@given(st.text())
def test_accepted_name_is_one_storable_line(text):
    with contextlib.suppress(ValueError):
        assert not {"\0", "\n", "\t"} & set(parse_name(text))
