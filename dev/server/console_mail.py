from django.core.mail import EmailMessage
from django.core.mail.backends import console


class TextOnlyEmailBackend(console.EmailBackend):
    """Prints the text part alone, so that the link is not buried under the HTML part."""

    def write_message(self, message: EmailMessage) -> None:
        self.stream.write(f"Mail to {', '.join(message.to)}: {message.subject}\n\n{message.body}")
