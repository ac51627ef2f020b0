"""Settings of scanning and box recognition."""

from pathlib import Path

from pydantic import BaseModel, Field


class ScanSettings(BaseModel):
    barcode_scans_per_hour: int = 3000
    photo_scans_per_hour: int = 600
    # Leaves a second of the app's 15 for the network.
    scan_timeout_seconds: float = Field(14, gt=0)
    # Both are per API process. A photo beyond `max_pending_scans` is refused as "busy".
    recognition_threads: int = Field(1, ge=1)
    max_pending_scans: int = Field(8, ge=1)
    # A local disk that the API processes of one machine share; by default in `media_directory`.
    recognition_cache_directory: Path | None = None
