"""Box shapes per console, and the palettes that scenes are painted with."""

import colorsys
from dataclasses import astuple, dataclass

from PIL import ImageColor


@dataclass(frozen=True)
class BoxStyle:
    aspect_ratio: float  # width / height
    band_color: str


PORTRAIT_CASE = 0.71
LANDSCAPE_BOX = 1.38
BLU_RAY_CASE = 0.86
SLIM_CASE = 0.6
SQUARE = 1.0

DEFAULT_BOX_STYLE = BoxStyle(0.76, "#33363D")
BOX_STYLES = {
    "nes": BoxStyle(PORTRAIT_CASE, "#B3242A"),
    "snes": BoxStyle(LANDSCAPE_BOX, "#5A489E"),
    "n64": BoxStyle(LANDSCAPE_BOX, "#1B1B1F"),
    "gamecube": BoxStyle(PORTRAIT_CASE, "#43358C"),
    "wii": BoxStyle(PORTRAIT_CASE, "#2585B5"),
    "wii-u": BoxStyle(PORTRAIT_CASE, "#0A82A8"),
    "switch": BoxStyle(SLIM_CASE, "#D6202B"),
    "switch-2": BoxStyle(SLIM_CASE, "#D6202B"),
    "gb": BoxStyle(SQUARE, "#686E78"),
    "gbc": BoxStyle(SQUARE, "#13827D"),
    "gba": BoxStyle(SQUARE, "#3A3A9E"),
    "ds": BoxStyle(1.1, "#555A63"),
    "3ds": BoxStyle(1.1, "#B8222C"),
    "ps1": BoxStyle(SQUARE, "#1B1B1F"),
    "ps2": BoxStyle(PORTRAIT_CASE, "#1B1B1F"),
    "ps3": BoxStyle(BLU_RAY_CASE, "#26262B"),
    "ps4": BoxStyle(0.79, "#1552B0"),
    "ps5": BoxStyle(0.79, "#2A3550"),
    "psp": BoxStyle(SLIM_CASE, "#1B1B1F"),
    "ps-vita": BoxStyle(0.78, "#1552B0"),
    "master-system": BoxStyle(PORTRAIT_CASE, "#9E2B25"),
    "mega-drive": BoxStyle(PORTRAIT_CASE, "#1C4FA8"),
    "mega-cd": BoxStyle(LANDSCAPE_BOX, "#1C4FA8"),
    "saturn": BoxStyle(0.66, "#2B2B33"),
    "dreamcast": BoxStyle(SQUARE, "#1F6CC4"),
    "game-gear": BoxStyle(PORTRAIT_CASE, "#7A2A83"),
    "xbox": BoxStyle(PORTRAIT_CASE, "#1E5A1A"),
    "xbox-360": BoxStyle(PORTRAIT_CASE, "#3F8420"),
    "xbox-one": BoxStyle(0.79, "#107C10"),
    "xbox-series": BoxStyle(0.79, "#107C10"),
    "pc-engine": BoxStyle(SQUARE, "#C4500F"),
    "neo-geo": BoxStyle(0.8, "#8A6A12"),
}


@dataclass(frozen=True)
class Palette:
    zenith: str
    horizon: str
    light: str
    far_land: str
    ground: str

    def shift_hue(self, turns: float) -> "Palette":
        return Palette(*(_shift_color_hue(color, turns) for color in astuple(self)))


def _shift_color_hue(color: str, turns: float) -> str:
    hue, saturation, value = colorsys.rgb_to_hsv(*ImageColor.getrgb(color))
    return "#" + bytes(map(round, colorsys.hsv_to_rgb((hue + turns) % 1, saturation, value))).hex()


PALETTES = (
    Palette("#3B1758", "#F04A7F", "#FFC55C", "#6A2A7A", "#1D1045"),
    Palette("#4A1210", "#F0622B", "#FFD166", "#9A2F1A", "#340C0C"),
    Palette("#0D3B3A", "#25B59A", "#FCE588", "#157A6E", "#07292E"),
    Palette("#0F2557", "#3F86DB", "#FFE9B0", "#23509F", "#0C1A4B"),
    Palette("#2A1B54", "#A774D9", "#FFC8DD", "#5E3F9E", "#1E1240"),
    Palette("#1B3A22", "#8CC152", "#F6F3A7", "#3F7D3A", "#0F2A17"),
    Palette("#1F7FC9", "#BDEBFA", "#FFFBE0", "#4C9F9A", "#123F4A"),
    Palette("#C2410C", "#FDD46B", "#FFF7DB", "#B8542A", "#4A1D12"),
    Palette("#0B0F1E", "#37477A", "#E8EEFF", "#252F57", "#070A14"),
    Palette("#7A1F4B", "#FF9E80", "#FFF1C9", "#B0476A", "#3A0F2B"),
    Palette("#11485E", "#F2B880", "#FFF3D6", "#3D7080", "#0B2A38"),
    Palette("#160B2E", "#12B5CB", "#FF5FA2", "#1D5585", "#0E0820"),
    Palette("#4B5A78", "#E3EAF2", "#FFB86B", "#7C8DAB", "#232C40"),
    Palette("#22060C", "#C81E3A", "#FFE0D1", "#6E1023", "#160409"),
    Palette("#5B3FD1", "#FFB3D1", "#FFF6A8", "#8B5CC7", "#2A1A63"),
    Palette("#1E2A66", "#FFB347", "#FFF4C2", "#5A4A8C", "#171A40"),
)
