import unicodedata

from gremio.accounts.models import UserAccount


def build_name_sort_key(user: UserAccount) -> str:
    # Decomposing sorts "Özdemir" under O, whatever the collation of the database.
    name = unicodedata.normalize("NFKD", f"{user.last_name} {user.first_name}").casefold()
    return "".join(character for character in name if not unicodedata.combining(character))
