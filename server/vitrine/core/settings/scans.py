"""Settings of scanning and box recognition."""

from pydantic import BaseModel


class ScanSettings(BaseModel):
    scans_per_hour: int = 1200
