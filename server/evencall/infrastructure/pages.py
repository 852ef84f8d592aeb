"""Renders the server's HTML pages. They have no script and make no further request."""

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; img-src data:",
    "X-Robots-Tag": "noindex, nofollow",
}

templates = Environment(
    loader=PackageLoader("evencall"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)


def render_page(template_name: str, status_code: int = 200, **values: object) -> HTMLResponse:
    content = templates.get_template(template_name).render(values)
    return HTMLResponse(content, status_code, PAGE_HEADERS)


def render_message_page(status_code: int, title: str, message: str) -> HTMLResponse:
    return render_page("message.html", status_code, title=title, message=message)
