"""The Debian fonts that the generator draws with."""

from functools import cache
from pathlib import Path

from PIL import ImageFont

from ..sampling import Random, choose_item

FONT_DIRECTORIES = (Path("/usr/share/fonts"), Path("/usr/share/texmf/fonts"))
NOTO = "Noto*CJK-*.ttc"
FONT_PATTERNS = {
    "latin": (
        "LiberationSerif-*.ttf",
        "LiberationSerif-Regular.ttf",
        "LiberationSans-*.ttf",
        "texgyre[abcps][doua][vnrgh]*.otf",
        "texgyreschola-*.otf",
        "cmun[rtbs][mixs].ttf",
        "cmun[rt][mi].ttf",
        "cmun[ivc][ti].ttf",
        "LiberationMono-*.ttf",
        "Carlito-*.ttf",
        "Roboto-[LRMB]*.ttf",
        "DejaVuS*.ttf",
    ),
    "italic": (
        "cmunit.ttf",
        "cmuntx.ttf",
        "cmunvi.ttf",
        "LiberationSerif-Italic.ttf",
        "cmunti.ttf",
        "texgyre[pst]*-italic.otf",
    ),
    "korean": (
        NOTO,
        "NotoSerifCJK-Regular.ttc",
        "NanumMyeongjo.ttf",
        "UnBatang.ttf",
        "NanumBarunGothic*t.ttf",
        "NanumSquare[RBL].ttf",
        "Un[DG][or][ta]*.ttf",
    ),
    "chinese": (NOTO, "uming.ttc", "ukai.ttc", "ukai.ttc", "ukai.ttc", "LXGWWenKai-*.ttf"),
    "japanese": (NOTO, "ipa[gm].ttf", "KleeOne-*.ttf"),
    "symbols": (NOTO,),
    "pictographs": ("Symbola*.ttf",),
    "latin_pen": (
        "dkg.ttf",
        "dkgIt.ttf",
        "Breip.ttf",
        "Rufscript010.ttf",
        "SteveHand.ttf",
        "Kristi.ttf",
        "NanumPen.ttf",
    ),
    "korean_pen": ("NanumPen.ttf", "NanumBrush.ttf"),
}

type Font = ImageFont.FreeTypeFont


@cache
def find_font_paths(pattern: str) -> list[Path]:
    paths = sorted(path for directory in FONT_DIRECTORIES for path in directory.rglob(pattern))
    if not paths:
        raise FileNotFoundError(f"No installed font matches {pattern}")
    return paths


def sample_font(random: Random, family: str, size: float) -> Font:
    path = choose_item(random, find_font_paths(choose_item(random, FONT_PATTERNS[family])))
    return ImageFont.truetype(path, size, layout_engine=ImageFont.Layout.BASIC)
