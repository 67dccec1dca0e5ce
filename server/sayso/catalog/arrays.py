"""PostgreSQL array literals.

psycopg adapts a list element by element in Python, which took a third of a load's time.
"""

from collections.abc import Iterable

import orjson


def format_array(values: Iterable[object]) -> str:
    """Format strings, integers or UUIDs as an array literal, to be cast to its type in SQL."""
    items = list(values)
    encoded = orjson.dumps(items).decode()
    # JSON and array literals agree, except in how they escape control characters.
    if "\\" not in encoded:
        return "{" + encoded[1:-1] + "}"
    escaped = (str(item).replace("\\", "\\\\").replace('"', '\\"') for item in items)
    return '{"' + '","'.join(escaped) + '"}'
