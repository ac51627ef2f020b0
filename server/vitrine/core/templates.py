"""HTML templates of pages and mail. Values are escaped."""

from typing import Any

from jinja2 import Environment, PackageLoader, StrictUndefined

APP_SCHEME = "vitrine"

_environment = Environment(
    loader=PackageLoader("vitrine"), autoescape=True, undefined=StrictUndefined
)


def render_template(template_name: str, **values: Any) -> str:
    return _environment.get_template(template_name).render(app_scheme=APP_SCHEME, **values)
