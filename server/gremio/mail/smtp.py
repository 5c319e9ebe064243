from aiosmtplib import SMTPDataError, SMTPException, SMTPRecipientsRefused
from email_validator import EmailNotValidError, validate_email
from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from fastapi_mail.connection import Connection
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail, SecretStr

from gremio.mail.sender import Mail, MailDeliveryError, MailServerUnavailableError
from gremio.settings import Settings

SMTP_TIMEOUT_SECONDS = 20


class SmtpMailSender:
    """The libraries' errors quote addresses, so none of them is passed on as a cause."""

    def __init__(self, settings: Settings) -> None:
        self._reply_to = settings.provider_email
        self._config = ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            USE_CREDENTIALS=settings.smtp_username is not None,
            MAIL_USERNAME=settings.smtp_username or "",
            MAIL_PASSWORD=settings.smtp_password or SecretStr(""),
            MAIL_FROM=settings.smtp_from_address,
            MAIL_FROM_NAME=settings.provider_name,
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )

    async def send_mail(self, mail: Mail) -> None:
        message = await FastMail(self._config).get_message(
            MessageSchema(
                recipients=[_encode_address(mail.to)],
                reply_to=[_encode_address(self._reply_to)],
                subject=mail.subject,
                subtype=MessageType.plain,
                body=mail.text,
                alternative_body=mail.html,
                multipart_subtype=MultipartSubtypeEnum.alternative,
                headers={"Auto-Submitted": "auto-generated"},
            )
        )
        assert not isinstance(message, list)
        # Passed in `headers`, fastapi-mail would write it twice, which mail servers refuse.
        message.replace_header("Message-ID", mail.message_id)
        try:
            async with Connection(self._config) as connection:
                await connection.session.send_message(message)
        except SMTPRecipientsRefused as error:
            code = error.recipients[0].code
            raise MailDeliveryError(f"The recipient was refused with SMTP code {code}") from None
        except SMTPDataError as error:
            raise MailDeliveryError(
                f"The content was refused with SMTP code {error.code}"
            ) from None
        except (ConnectionErrors, SMTPException, OSError) as error:
            cause_name = type(error.__context__ or error).__name__
            raise MailServerUnavailableError(f"The SMTP session failed: {cause_name}") from None


def _encode_address(address: str) -> NameEmail:
    """Encode a domain with umlauts in Punycode, which every mail server accepts."""
    try:
        result = validate_email(address, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        raise MailDeliveryError("The address is not valid") from None
    return NameEmail("", result.ascii_email or address)
