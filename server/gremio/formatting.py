"""Times and prices as mails and pages show them. The patterns are in locales/."""

from datetime import datetime

from gremio.berlin_time import BERLIN
from gremio.localization import Language, load_texts


def format_time(instant: datetime, language: Language) -> str:
    texts = load_texts("gremio", language)
    local_time = instant.astimezone(BERLIN)
    pattern: str = texts["time_pattern"]
    return pattern.format(
        weekday=texts["weekdays"][local_time.weekday()],
        month=texts["months"][local_time.month - 1],
        time=local_time,
    )


def format_price(price_cents: int | None, language: Language) -> str:
    price: dict[str, str] = load_texts("gremio", language)["price"]
    if price_cents is None:
        return price["on_request"]
    euros, cents = divmod(price_cents, 100)
    return price["pattern"].format(euros=f"{euros:,}".replace(",", price["separator"]), cents=cents)
