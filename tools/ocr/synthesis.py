"""Renders training lines as ink images: 0 is paper and 1 is black."""

import random
from pathlib import Path

import cv2
import numpy as np

from corpus import Corpus, get_label
from fonts import (
    BAND_HEIGHT,
    BASELINE,
    CANVAS_HEIGHT,
    TRAINING_LAO_FONTS,
    TRAINING_LATIN_FONTS,
    FontSet,
    Typesetter,
    draw_glyphs,
)
from model import LINE_HEIGHT


class LineSynthesiser:
    def __init__(self, source_directory: Path, seed: int):
        self.generator = random.Random(seed)
        self.noise_generator = np.random.default_rng(seed)
        self.corpus = Corpus(source_directory, self.generator, is_held_out=False)
        self.lao_fonts = FontSet(source_directory, TRAINING_LAO_FONTS, "ນ")
        self.latin_fonts = FontSet(source_directory, TRAINING_LATIN_FONTS, "x")
        # Sized by the digit height, as Latin text is beside Lao consonants in many documents.
        self.small_latin_fonts = FontSet(source_directory, TRAINING_LATIN_FONTS, "t")
        self.previous_canvas = np.zeros((CANVAS_HEIGHT, 1), np.uint8)

    def should_apply(self, probability: float) -> bool:
        return self.generator.random() < probability

    def generate_noise(self, height: int, width: int, cell_size: int = 1) -> np.ndarray:
        shape = (height // cell_size + 2, width // cell_size + 2)
        noise = self.noise_generator.standard_normal(shape, np.float32)
        return cv2.resize(noise, (width, height))

    def create_typesetter(self) -> Typesetter:
        latin_fonts = self.latin_fonts if self.should_apply(0.5) else self.small_latin_fonts
        return Typesetter(
            self.lao_fonts.choose_font(self.generator),
            latin_fonts.choose_font(self.generator),
            self.generator,
            letter_spacing=self.generator.triangular(-2, 4, 0),
            space_width=self.generator.triangular(11, 34, 14),
            jitter=self.generator.uniform(0, 4),
            mark_scale=self.generator.uniform(0.75, 1.2) if self.should_apply(0.4) else 1,
            prefers_lao_font=self.should_apply(0.3),
        )

    def draw_dot_leader(self, canvas: np.ndarray, start: float, end: float) -> None:
        radius = self.generator.randint(2, 3)
        for x in range(round(start) + 5, round(end), self.generator.randint(9, 16)):
            cv2.circle(canvas, (x, BASELINE - radius), radius, 255, -1, cv2.LINE_AA)

    def draw_stamp(self, canvas: np.ndarray, x: float) -> tuple[str, float]:
        """Draws a number or date in uneven, pale ink over a dot leader. Returns text and end x."""
        uniform = self.generator.uniform
        is_date = self.should_apply(0.35)
        text = self.corpus.generate_date() if is_date else self.corpus.generate_digits()
        typesetter = self.create_typesetter()
        typesetter.letter_spacing = uniform(0, 9)
        placements, width = typesetter.lay_out_text(text, 4)
        layer = np.zeros((CANVAS_HEIGHT, round(width) + 4), np.uint8)
        draw_glyphs(layer, placements)
        scale, start = uniform(0.8, 1.45), x + uniform(5, 60)
        x_scale = scale * uniform(0.7, 1.1)
        end = start + width * x_scale + uniform(5, 60)
        if end >= canvas.shape[1]:
            return "", x
        slope = uniform(-1, 1) * min(0.08, 12 / width)
        y_offset = BASELINE * (1 - scale) + uniform(-16, 9) - slope * width / 2
        transform = np.float32([[x_scale, 0, start], [slope, scale, y_offset]])
        layer = cv2.warpAffine(layer, transform, canvas.shape[::-1])
        density = uniform(0.45, 0.95) + self.generate_noise(*canvas.shape, 5) * uniform(0, 0.22)
        np.maximum(canvas, (layer * density.clip(0, 1)).astype(np.uint8), out=canvas)
        if self.should_apply(0.85):
            self.draw_dot_leader(canvas, x, end)
        return f" {text} ", end

    def draw_text(self, canvas: np.ndarray) -> str:
        typesetter = self.create_typesetter()
        is_english, is_form = self.should_apply(0.2), self.should_apply(0.14)
        text, x = "", self.generator.uniform(2, 40)
        overflow_count = 0
        while overflow_count < 4:
            if is_form and self.should_apply(0.4):
                stamp_text, x = self.draw_stamp(canvas, x)
                text += stamp_text
                token = f"/{self.corpus.generate_abbreviation()} "
                if not stamp_text or self.should_apply(0.5):
                    continue
            elif is_form and self.should_apply(0.2):
                token = "." * self.generator.randint(4, 18)
            else:
                token = self.corpus.generate_token(is_english)
            placements, end = typesetter.lay_out_text(token, x)
            if end >= canvas.shape[1]:
                overflow_count += 1
                continue
            draw_glyphs(canvas, placements)
            text, x = text + token, end
        return text

    def draw_clutter(self, canvas: np.ndarray) -> np.ndarray:
        """Adds the adjacent lines, an underline, or the rim of a seal."""
        randint, width = self.generator.randint, canvas.shape[1]
        result = canvas.copy()
        adjacent = np.tile(self.previous_canvas, width // self.previous_canvas.shape[1] + 1)
        pitch = randint(66, 104)
        if self.should_apply(0.5):
            np.maximum(result[:-pitch], adjacent[pitch:, :width], out=result[:-pitch])
        if self.should_apply(0.5):
            np.maximum(result[pitch:], adjacent[:-pitch, -width:], out=result[pitch:])
        if self.should_apply(0.08):
            y = BASELINE + randint(5, 24)
            cv2.line(result, (0, y), (randint(width // 3, width), y), 255, randint(1, 3))
        if self.should_apply(0.05):
            seal = np.zeros_like(result)
            centre = (randint(0, width), randint(-150, 280))
            cv2.circle(seal, centre, randint(140, 260), randint(70, 170), randint(2, 7))
            np.maximum(result, seal, out=result)
        self.previous_canvas = canvas
        return result

    def warp_canvas(self, canvas: np.ndarray, width: int, y_scale: float) -> np.ndarray:
        """Distorts the glyph shapes and the baseline, as other fonts and a loose crop would."""
        uniform = self.generator.uniform
        shape = (LINE_HEIGHT * 2, width * 2)
        columns = np.linspace(0, canvas.shape[1], shape[1], dtype=np.float32)[None, :]
        rows = (np.arange(shape[0], dtype=np.float32)[:, None] - LINE_HEIGHT) / y_scale
        if self.should_apply(0.4):
            # Fonts differ most in the height of their ascenders and upper marks.
            rows += np.minimum(rows + BAND_HEIGHT / 2, 0) * uniform(-0.15, 0.4)
        shear = uniform(-0.25, 0.05) if self.should_apply(0.12) else uniform(-0.05, 0.05)
        drift = np.linspace(uniform(-7, 7), uniform(-7, 7), shape[1], dtype=np.float32)
        amplitude, cell_size = uniform(0, 1.7), self.generator.randint(11, 22)
        source_x = columns - shear * rows + self.generate_noise(*shape, cell_size) * amplitude
        source_y = rows + CANVAS_HEIGHT / 2 + drift
        source_y += self.generate_noise(*shape, cell_size) * amplitude
        return cv2.remap(canvas, source_x, source_y, cv2.INTER_LINEAR)

    def degrade_image(self, image: np.ndarray, width: int) -> np.ndarray:
        """Simulates ink spread, low resolution, blur, sensor noise and JPEG compression."""
        uniform = self.generator.uniform
        ink = image.astype(np.float32) / 255
        if self.should_apply(0.6):
            ink = cv2.GaussianBlur(ink, (5, 5), uniform(0.9, 1.6))
            ink = ((ink - uniform(0.02, 0.3)) * uniform(1.2, 2.6)).clip(0, 1)
        resolution = self.generator.triangular(0.5, 1.2, 0.85)
        size = (round(width * resolution), round(LINE_HEIGHT * resolution))
        ink = cv2.GaussianBlur(ink, (5, 5), uniform(0.4, 1.1) / resolution)
        ink = cv2.resize(ink, size)
        if self.should_apply(0.3):
            ink = cv2.GaussianBlur(ink, (5, 5), uniform(0.3, 1.0) * resolution)
        ink = ink * uniform(0.45, 1) + uniform(0, 0.08)
        ink += self.generate_noise(*ink.shape) * uniform(0, 0.2) ** 2
        pixels = (ink.clip(0, 1) * 255).astype(np.uint8)
        if self.should_apply(0.5):
            quality = [cv2.IMWRITE_JPEG_QUALITY, self.generator.randint(35, 90)]
            pixels = cv2.imdecode(cv2.imencode(".jpg", pixels, quality)[1], cv2.IMREAD_GRAYSCALE)
        return cv2.resize(pixels, (width, LINE_HEIGHT)).astype(np.float32) / 255

    def generate_line(self, width: int) -> tuple[np.ndarray, str]:
        """Returns an ink image of LINE_HEIGHT x `width` and its label."""
        y_scale = self.generator.triangular(0.7, 1.25, 1)
        x_scale = y_scale * self.generator.uniform(0.82, 1.2)
        canvas = np.zeros((CANVAS_HEIGHT, round(width * 2 / x_scale)), np.uint8)
        text = self.draw_text(canvas)
        image = self.warp_canvas(self.draw_clutter(canvas), width, y_scale)
        return self.degrade_image(image, width), get_label(text)
