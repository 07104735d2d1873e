"""Renders skewed, shadowed letters as NAME.jpg with their text as NAME.txt."""

import argparse
import random
from pathlib import Path

import cv2
import numpy as np

import fonts
from corpus import Corpus

# A4 at the scale where a band of fonts.BAND_HEIGHT pixels is about 12 points.
PAGE_WIDTH, PAGE_HEIGHT, MARGIN = 2800, 3960, 300
PHOTO_SIZE = (1500, 2000)
ENGLISH_PAGE_INTERVAL = 4


def generate_line(
    corpus: Corpus, typesetter: fonts.Typesetter, width: float, is_english: bool
) -> str:
    generate_word = corpus.generate_english_word if is_english else corpus.generate_lao_word
    separators = [" "] * 8 + [", ", ". "] + ([] if is_english else [""] * 10)
    text = ""
    while True:
        is_number = corpus.generator.random() < 0.06
        token = f" {corpus.generate_number()} " if is_number else generate_word()
        extended = (text + token).replace("  ", " ").lstrip() + corpus.generator.choice(separators)
        if typesetter.lay_out_text(extended, 0)[1] > width:
            return " ".join(text.split())
        text = extended


def render_page(
    corpus: Corpus, typesetter: fonts.Typesetter, is_english: bool
) -> tuple[np.ndarray, str]:
    """Returns the ink and the text of a page with a centred heading and paragraphs."""
    generator = corpus.generator
    page = np.zeros((PAGE_HEIGHT, PAGE_WIDTH), np.uint8)
    lines = []
    for index, top in enumerate(range(MARGIN, PAGE_HEIGHT - MARGIN, generator.randint(92, 120))):
        is_heading = index < 3
        fraction = generator.uniform(0.3, 0.7) if is_heading or generator.random() < 0.25 else 1
        text = generate_line(corpus, typesetter, (PAGE_WIDTH - 2 * MARGIN) * fraction, is_english)
        left = (PAGE_WIDTH - typesetter.lay_out_text(text, 0)[1]) / 2 if is_heading else MARGIN
        placements, _ = typesetter.lay_out_text(text, left)
        fonts.draw_glyphs(page[top : top + fonts.CANVAS_HEIGHT], placements)
        lines.append(text)
    return page, "\n".join(lines)


def simulate_photo(ink: np.ndarray, generator: np.random.Generator) -> np.ndarray:
    """Lays the page on a desk with skew and perspective, under uneven light and a shadow."""
    paper = cv2.resize(235 - ink * np.float32(0.8), PHOTO_SIZE, interpolation=cv2.INTER_AREA)
    width, height = PHOTO_SIZE
    corners = np.float32([[0, 0], [width, 0], [width, height], [0, height]])
    rotation = cv2.getRotationMatrix2D((width / 2, height / 2), generator.uniform(-5, 5), 0.92)
    targets = cv2.transform(corners[None], rotation)[0] + generator.uniform(-35, 35, (4, 2))
    transform = cv2.getPerspectiveTransform(corners, np.float32(targets))
    photo = cv2.warpPerspective(paper, transform, PHOTO_SIZE, borderValue=90)

    lighting = cv2.resize(generator.uniform(0.7, 1, (3, 3)), PHOTO_SIZE)
    rows, columns = np.mgrid[:height, :width]
    angle = generator.uniform(0, 2 * np.pi)
    distance = (columns - width / 2) * np.cos(angle) + (rows - height / 2) * np.sin(angle)
    shadow = ((distance - generator.uniform(0, 400)) / generator.uniform(30, 200)).clip(0, 1)
    photo = photo * lighting * (1 - shadow * generator.uniform(0.3, 0.55))
    photo = cv2.GaussianBlur(photo, (0, 0), generator.uniform(0.5, 1))
    return (photo + generator.normal(0, 3, photo.shape)).clip(0, 255).astype(np.uint8)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("source_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--count", type=int, default=12)
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--training-fonts", action="store_true", help="for development")
    options = parser.parse_args()

    generator, noise_generator = random.Random(options.seed), np.random.default_rng(options.seed)
    corpus = Corpus(options.source_directory, generator, is_held_out=True)
    lao_families, latin_families = (
        (fonts.TRAINING_LAO_FONTS, fonts.TRAINING_LATIN_FONTS)
        if options.training_fonts
        else (fonts.HELD_OUT_LAO_FONTS, fonts.HELD_OUT_LATIN_FONTS)
    )
    lao_fonts = fonts.FontSet(options.source_directory, lao_families, "ນ")
    latin_fonts = fonts.FontSet(options.source_directory, latin_families, "x")
    options.output_directory.mkdir(parents=True, exist_ok=True)
    for number in range(1, options.count + 1):
        is_english = number % ENGLISH_PAGE_INTERVAL == 0
        typesetter = fonts.Typesetter(
            lao_fonts.choose_font(generator), latin_fonts.choose_font(generator), generator
        )
        ink, text = render_page(corpus, typesetter, is_english)
        path = options.output_directory / f"{'english' if is_english else 'lao'}-{number:02}.jpg"
        cv2.imwrite(str(path), simulate_photo(ink, noise_generator), [cv2.IMWRITE_JPEG_QUALITY, 80])
        path.with_suffix(".txt").write_text(text, encoding="utf-8")


if __name__ == "__main__":
    main()
