"""Shapes text with HarfBuzz and rasterises it with FreeType."""

import random
import re
from dataclasses import dataclass
from pathlib import Path

import cv2
import freetype
import numpy as np
import uharfbuzz

# Lines are drawn at twice the recogniser's resolution. The band is the height of a consonant.
BAND_HEIGHT = 32
CANVAS_HEIGHT = 128
BASELINE = (CANVAS_HEIGHT + BAND_HEIGHT) // 2

# File name pattern and sampling weight of each family.
TRAINING_LAO_FONTS = {
    r"Phetsarath_.*": 38,
    r"DejaVuSans(Condensed)?(-Bold)?": 14,
    r"NotoSerifLao-(Condensed|SemiCondensed)?(Regular|Light|Medium|SemiBold|Bold)?": 20,
    r"NotoLoopedLao-(Condensed|SemiCondensed)?(Regular|Light|Medium|SemiBold|Bold)?": 14,
    r"NotoSansLao-(Condensed|SemiCondensed)?(Regular|Light|Medium|SemiBold|Bold)?": 6,
    r"NotoSansLao_(300Light|400Regular|500Medium|700Bold)": 8,
}
TRAINING_LATIN_FONTS = {
    r"LiberationSerif-(Regular|Bold)": 40,
    r"LiberationSans(Narrow)?-(Regular|Bold)": 25,
    r"Liberation(Serif|Sans)-Italic": 7,
    r"LiberationMono-(Regular|Bold)": 5,
    r"Noto(Sans|Serif)-(Condensed)?(Regular|Light|Medium|Bold)?": 23,
}
HELD_OUT_LAO_FONTS = {r"GoogleSans_(400Regular|500Medium|700Bold)": 1}
HELD_OUT_LATIN_FONTS = {r"GoogleSans_400Regular|DejaVuSerif(Condensed)?": 1}


@dataclass(frozen=True)
class Glyph:
    bitmap: np.ndarray
    left: int
    top: int

    def scale_mark(self, factor: float) -> "Glyph":
        """Scales the glyph towards the middle of the edge that faces its consonant."""
        if factor == 1 or self.bitmap.size < 9:
            return self
        bitmap = cv2.resize(self.bitmap, None, fx=factor, fy=factor)
        height_loss, width_loss = np.subtract(self.bitmap.shape, bitmap.shape)
        top = self.top - height_loss if self.top > BAND_HEIGHT else self.top
        return Glyph(bitmap, self.left + width_loss // 2, top)


class Font:
    """A typeface scaled so that `reference_character` is BAND_HEIGHT pixels high."""

    def __init__(self, path: Path, reference_character: str):
        self.face = freetype.Face(str(path))
        self.face.load_char(reference_character, freetype.FT_LOAD_NO_SCALE)
        self.scale = BAND_HEIGHT / self.face.glyph.metrics.horiBearingY
        self.face.set_char_size(round(self.face.units_per_EM * self.scale * 64))
        self.shaper = uharfbuzz.Font(uharfbuzz.Face(uharfbuzz.Blob.from_file_path(str(path))))
        self.characters = {chr(code) for code, _ in self.face.get_chars()}
        self.glyphs: dict[int, Glyph] = {}

    def get_glyph(self, index: int) -> Glyph:
        if index not in self.glyphs:
            self.face.load_glyph(index, freetype.FT_LOAD_RENDER | freetype.FT_LOAD_NO_HINTING)
            slot = self.face.glyph
            pixels = np.array(slot.bitmap.buffer, np.uint8)
            bitmap = pixels.reshape(slot.bitmap.rows, slot.bitmap.width)
            self.glyphs[index] = Glyph(bitmap, slot.bitmap_left, slot.bitmap_top)
        return self.glyphs[index]

    def shape_text(self, text: str) -> list[tuple[Glyph, float, float, float]]:
        """Returns each glyph with its x offset, y offset and advance in pixels."""
        buffer = uharfbuzz.Buffer()
        buffer.add_str(text)
        buffer.guess_segment_properties()
        uharfbuzz.shape(self.shaper, buffer)
        return [
            (
                self.get_glyph(info.codepoint),
                position.x_offset * self.scale,
                position.y_offset * self.scale,
                position.x_advance * self.scale,
            )
            for info, position in zip(buffer.glyph_infos, buffer.glyph_positions, strict=True)
        ]


class FontSet:
    def __init__(self, source_directory: Path, families: dict[str, int], reference_character: str):
        paths = sorted(source_directory.rglob("*.ttf"))
        self.fonts: list[Font] = []
        self.weights: list[float] = []
        for pattern, weight in families.items():
            matches = [path for path in paths if re.fullmatch(pattern, path.stem)]
            if not matches:
                raise FileNotFoundError(f"No font in {source_directory} matches {pattern}")
            self.fonts += [Font(path, reference_character) for path in matches]
            self.weights += [weight / len(matches)] * len(matches)

    def choose_font(self, generator: random.Random) -> Font:
        return generator.choices(self.fonts, self.weights)[0]


@dataclass
class Typesetter:
    """Lays out text in a pair of fonts. `jitter` displaces each mark by up to so many pixels."""

    lao_font: Font
    latin_font: Font
    generator: random.Random
    letter_spacing: float = 0
    space_width: float = 16
    jitter: float = 0
    mark_scale: float = 1
    prefers_lao_font: bool = False

    def select_font(self, run: str) -> Font:
        fonts = [self.latin_font, self.lao_font]
        if self.prefers_lao_font:
            fonts.reverse()
        return next((font for font in fonts if font.characters.issuperset(run)), self.lao_font)

    def lay_out_text(self, text: str, x: float) -> tuple[list[tuple[Glyph, int, int]], float]:
        """Returns the glyphs with their canvas positions, and the x position after them."""
        placements = []
        for run in re.findall("[\u0e80-\u0eff]+| |₭|[^\u0e80-\u0eff ₭]+", text):
            if run == " ":
                x += self.space_width
                continue
            for glyph, x_offset, y_offset, advance in self.select_font(run).shape_text(run):
                if advance == 0:
                    glyph = glyph.scale_mark(self.mark_scale)
                left, top = x + x_offset + glyph.left, BASELINE - y_offset - glyph.top
                if advance == 0:
                    left += self.generator.uniform(-self.jitter, self.jitter)
                    top += self.generator.uniform(-self.jitter, self.jitter) * 0.7
                else:
                    x += advance + self.letter_spacing
                placements.append((glyph, round(left), round(top)))
        return placements, x


def draw_glyphs(canvas: np.ndarray, placements: list[tuple[Glyph, int, int]]) -> None:
    for glyph, left, top in placements:
        bitmap = glyph.bitmap[max(-top, 0) :, max(-left, 0) :]
        left, top = max(left, 0), max(top, 0)
        region = canvas[top : top + bitmap.shape[0], left : left + bitmap.shape[1]]
        np.maximum(region, bitmap[: region.shape[0], : region.shape[1]], out=region)
