from tests.mail.fixtures import smtp_server

__all__ = ["smtp_server"]
