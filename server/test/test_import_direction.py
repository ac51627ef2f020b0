"""Enforces the layers of docs/architecture.md."""

import ast
from pathlib import Path

PACKAGE_DIRECTORY = Path(__file__).parents[1] / "vitrine"

# A service may import only the packages that precede its own.
PACKAGE_ORDER = [
    *("core", "models", "gateways", "context", "web"),
    *("media", "notifications", "accounts", "catalog", "valuation", "progress", "wishlist"),
    *("collection", "scans", "imports", "listings", "orders", "messages", "moderation"),
    "flows",
]
ENTRY_MODULE_SUFFIXES = ("router", "jobs", "cli", "dependencies", "main", "scheduler", "__main__")


def find_imports():
    """Yield the path of each source file, relative to the package, with each module it imports."""
    for path in PACKAGE_DIRECTORY.rglob("*.py"):
        for node in ast.walk(ast.parse(path.read_text(encoding="utf-8"))):
            if isinstance(node, ast.Import | ast.ImportFrom):
                prefix = f"{node.module}." if isinstance(node, ast.ImportFrom) else ""
                for alias in node.names:
                    yield path.relative_to(PACKAGE_DIRECTORY), (prefix + alias.name).split(".")


def is_service(path):
    return path.parts[0] not in {"web", "migrations"} and not path.stem.endswith(
        ENTRY_MODULE_SUFFIXES
    )


def test_product_code_imports_no_development_code():
    development_packages = {"dev", "test", "benchmarks"}

    assert [path for path, module in find_imports() if module[0] in development_packages] == []


def test_services_import_no_web_framework():
    offenders = [
        path
        for path, module in find_imports()
        if is_service(path) and module[0] in {"fastapi", "starlette"}
    ]

    assert offenders == []


def test_services_import_only_the_packages_before_their_own():
    offenders = [
        f"{path} imports {'.'.join(module)}"
        for path, module in find_imports()
        if is_service(path)
        and module[0] == "vitrine"
        and PACKAGE_ORDER.index(module[1]) > PACKAGE_ORDER.index(Path(path.parts[0]).stem)
    ]

    assert offenders == []
