"""Writes the API's OpenAPI document: `python -m dev.export_openapi <output_path>`."""

import json
from pathlib import Path

import typer

from dev.settings import DevSettings
from vitrine.gateways import create_gateways
from vitrine.main import create_app


def build_openapi_text() -> str:
    settings = DevSettings(database_url="postgresql://unused")
    document = create_app(settings, create_gateways(settings)).openapi()
    return json.dumps(document, indent=1, ensure_ascii=False) + "\n"


def write_openapi(output_path: Path) -> None:
    output_path.write_text(build_openapi_text(), encoding="utf-8")


if __name__ == "__main__":
    typer.run(write_openapi)
