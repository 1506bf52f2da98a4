import pytest

from doorstep.reports.csv_format import escape_cell, format_rows


@pytest.mark.parametrize(
    "text", ["=1+1", "+61 400 000 000", "-2+3", "@SUM(A1)", "\tx", "\r=1", "  =1+1", "\uff1d1+1"]
)
def test_formula_is_escaped(text):
    assert escape_cell(text) == f"'{text}"


@pytest.mark.parametrize("text", ["00123", "1E5", "4/12", "1-2", "1.50", "1234567890123456"])
def test_text_that_a_spreadsheet_would_convert_is_escaped(text):
    assert escape_cell(text) == f"'{text}"


@pytest.mark.parametrize("text", ["", "Anne-Marie O'Neil", "4/12 Example St", "430123456", "a=b"])
def test_ordinary_text_is_unchanged(text):
    assert escape_cell(text) == text


def test_numbers_are_bare():
    assert format_rows([[-33.86, 0, 56]]) == "-33.86,0,56\r\n"


def test_delimiters_stay_inside_their_cell():
    assert format_rows([['a,"b"\n;=1']]) == '"a,""b""\n;=1"\r\n'
