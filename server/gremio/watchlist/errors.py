from gremio.errors import DomainError
from gremio.watchlist.schemas import MAX_WATCH_ITEM_COUNT


class WatchlistFullError(DomainError):
    status_code = 409
    code = "watchlist_full"
    message = f"A watchlist holds at most {MAX_WATCH_ITEM_COUNT} seminars."
