"""HTTP routes of scans."""

from fastapi import APIRouter

router = APIRouter(tags=["scans"])
