"""An SMTP stand-in that prints each message's link and stores the message as JSON."""

import json
import os
import re
import threading
import time
from email import message_from_bytes, policy
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from caskline_dev.environment import apply_dev_defaults


class MailRecorder:
    def __init__(self, output_directory: Path) -> None:
        self.output_directory = output_directory
        output_directory.mkdir(parents=True, exist_ok=True)

    async def handle_DATA(  # noqa: N802 (aiosmtpd's hook name)
        self, _server: SMTP, _session: Session, envelope: Envelope
    ) -> str:
        self.record_message(envelope.rcpt_tos[0], envelope.original_content or b"")
        return "250 OK"

    def record_message(self, recipient: str, content: bytes) -> None:
        message = message_from_bytes(content, policy=policy.default)
        body = message.get_body(["plain"])
        text = body.get_content() if body else ""
        path = self.output_directory / f"{time.time_ns()}.json"
        # Written outside the directory's *.json pattern first, so no reader sees a partial file.
        partial_path = path.with_suffix(".partial")
        partial_path.write_text(
            json.dumps({"to": recipient, "subject": message["subject"], "text": text})
        )
        partial_path.replace(path)
        print(f"To {recipient}: {message['subject']}", *re.findall(r"https?://\S+", text))


def serve_mail() -> None:
    apply_dev_defaults()
    recorder = MailRecorder(Path(os.environ["MAIL_DIRECTORY"]))
    controller = Controller(recorder, hostname="127.0.0.1", port=int(os.environ["SMTP_PORT"]))
    controller.start()
    try:
        threading.Event().wait()
    except KeyboardInterrupt:
        controller.stop()


if __name__ == "__main__":
    serve_mail()
