"""Entry point of `python -m vitrine`."""

from vitrine.cli import main

if __name__ == "__main__":
    main()
