"""The column names that hand-made tables use for each field."""

import re

from sayso.imports.parsing.mapping import TableFormat
from sayso.imports.parsing.table import Cells
from sayso.imports.parsing.types import ImportRow, MappedField
from sayso.imports.parsing.values import find_imdb_id, parse_isbn13

_KEYS_BY_FIELD: dict[MappedField, str] = {
    "title": "title booktitle movietitle filmtitle showtitle titel titre titulo titolo movie film"
    " book name moviename bookname nameofbook nameofmovie itemname placename item recommendation"
    " movies films books show shows tvshow series song track trackname album podcast place"
    " restaurant what nom nombre nome",
    "creator": "creator creators author authors authorname director directors artist artists"
    " writer writtenby directedby host band by autor auteur autore regisseur realisateur",
    "year": "year releaseyear yearreleased yearpublished publicationyear published released"
    " releasedate publicationdate jahr annee ano anno",
    "category": "category type kind mediatype medium media kategorie categorie categoria typ tipo",
    "status": "status done finished completed complete watched read seen listened visited checked"
    " isdone readstatus readingstatus watchstatus shelf state statut estado gesehen gelesen",
    "doneAt": "doneat datefinished finisheddate finishedat finishedon finishdate dateread readdate"
    " datewatched watcheddate watchedat watchedon datecompleted completeddate completedat"
    " completedon datevisited datedone",
    "addedAt": "dateadded addedat added addedon addeddate createdat created createdtime"
    " datecreated datesaved date datum fecha",
    "recommender": "recommendedby recommender recommendername recby suggestedby recommendedfrom"
    " recommendedbyname recdby whorecommendedit whotoldme"
    " whorecommended from who friend person via empfohlenvon recommandepar recomendadopor",
    "reason": "reason why recommendationreason because grund raison motivo",
    "note": "note notes mynotes notiz notizen nota notas remarks description",
    "comment": "comment comments thoughts kommentar commentaire comentario",
    "review": "review myreview",
    "verdict": "verdict",
    "address": "address location adresse direccion",
    "link": "link url website",
}
COLUMNS = {field: tuple(keys.split()) for field, keys in _KEYS_BY_FIELD.items()}
FIELD_BY_KEY = {key: field for field, keys in COLUMNS.items() for key in keys}
_YEAR_SUFFIX = re.compile(r" \(((?:1[5-9]|20)\d\d)\)$")


def _refine_row(row: ImportRow, cells: Cells) -> None:
    if row.year is None and (suffix := _YEAR_SUFFIX.search(row.title)):
        row.title, row.year = row.title[: suffix.start()], int(suffix[1])
    if imdb_id := find_imdb_id(cells.get("imdbid", "imdb", "const")):
        row.identifiers["imdb"] = imdb_id
    if isbn := parse_isbn13(cells.get("isbn13", "isbn", "isbn10")):
        row.identifiers["isbn13"] = isbn


GENERIC = TableFormat(source="csv", columns=COLUMNS, refine_row=_refine_row)
