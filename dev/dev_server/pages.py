"""Renders the development pages in the product's base template."""

from fastapi.responses import HTMLResponse
from jinja2 import ChoiceLoader, PackageLoader

from evencall.infrastructure.pages import templates

dev_templates = templates.overlay(
    loader=ChoiceLoader([PackageLoader("dev_server"), PackageLoader("evencall")])
)


def render_dev_page(template_name: str, **values: object) -> HTMLResponse:
    return HTMLResponse(dev_templates.get_template(template_name).render(values))
