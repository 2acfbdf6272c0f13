"""The four-color palettes. Tiles store palette indexes, so one image serves both color schemes."""

from typing import NamedTuple

from PIL import ImageColor

SEA_INDEX, LAND_INDEX, BORDER_INDEX, TEXT_INDEX = range(4)


class Colors(NamedTuple):
    """In index order. The border color lies between land and text, and also anti-aliases the text."""

    sea: str
    land: str
    border: str
    text: str


COLOR_SCHEMES = {
    "light": Colors(sea="#B4DCEB", land="#F5EFE2", border="#AEBBBF", text="#4C6270"),
    "dark": Colors(sea="#0F3B50", land="#4B524D", border="#828F8F", text="#D5E0E5"),
}


def build_palette(colors: Colors) -> bytes:
    return b"".join(bytes(ImageColor.getrgb(color)) for color in colors)
