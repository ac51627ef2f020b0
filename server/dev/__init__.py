"""Development entry: stand-in gateways and demo data. Not part of the wheel."""
