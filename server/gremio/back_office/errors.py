class CommandError(Exception):
    """A refusal. The message names the cause, and is all that the operator sees."""
