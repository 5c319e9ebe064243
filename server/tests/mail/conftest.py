from tests.mail.fixtures import deliver_mail, smtp_server

__all__ = ["deliver_mail", "smtp_server"]
