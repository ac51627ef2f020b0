"""Sample barcodes and photos that the app's camera stand-in offers."""

from fastapi import APIRouter

router = APIRouter(prefix="/dev/samples")
