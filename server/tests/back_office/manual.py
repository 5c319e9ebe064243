import re
from pathlib import Path

DOCS_DIRECTORY = Path(__file__).parents[3] / "docs"
SAMPLE_PATH = DOCS_DIRECTORY / "examples/seminars.csv"
MANUAL = (DOCS_DIRECTORY / "back-office.md").read_text(encoding="utf-8")
# Each SQL block of the manual starts with a comment that names it.
STATEMENTS = dict(re.findall(r"```sql\n-- (.+?)\n(.+?)```", MANUAL, re.DOTALL))
