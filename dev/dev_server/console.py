"""The page at /dev: the captured e-mail and the switch that makes the model fail."""

from email.message import EmailMessage
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse, RedirectResponse, Response

from dev_server.model_switch import SwitchableModelTransport
from dev_server.pages import render_dev_page
from dev_server.smtp_capture import SmtpCapture


def _get_body(message: EmailMessage, *subtypes: str) -> tuple[str, str]:
    """Return the content and content type of the first of `subtypes` that `message` has."""
    part = message.get_body(subtypes)
    return (part.get_content(), part.get_content_type()) if part else ("", "text/plain")


def create_console_router(capture: SmtpCapture, model: SwitchableModelTransport) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("")
    def show_console() -> HTMLResponse:
        return render_dev_page(
            "console.html", messages=capture.messages, is_model_failing=model.is_failing
        )

    @router.post("/model")
    def set_model_failure(is_failing: Annotated[bool, Form()]) -> RedirectResponse:
        model.is_failing = is_failing
        return RedirectResponse("/dev", 303)

    @router.get("/inbox")
    def list_messages(recipient: str) -> list[dict[str, str]]:
        return [
            {"subject": str(message["Subject"]), "text": _get_body(message, "plain")[0]}
            for message in capture.messages
            if recipient.lower() in message["To"].lower()
        ]

    @router.get("/inbox/{index}")
    def show_message(index: int) -> Response:
        content, content_type = _get_body(capture.messages[index], "html", "plain")
        return Response(content, media_type=content_type)

    return router
