from gremio.accounts.models import Role
from gremio.schemas import ApiModel


class Participant(ApiModel):
    """Exactly the fields that the consent text of the profile names."""

    first_name: str
    last_name: str
    role: Role
    employer: str
