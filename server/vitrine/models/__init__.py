"""SQLAlchemy tables. Importing the package registers every module's tables on `Base.metadata`."""

from importlib import import_module
from pkgutil import iter_modules

for module in iter_modules(__path__, prefix=f"{__name__}."):
    import_module(module.name)
