"""Generates the text of synthetic lines from word lists, numbers and dates."""

import random
import re
import string
import zlib
from pathlib import Path

LAO_CHARACTERS = "ກຂຄງຈຊຍດຕຖທນບປຜຝພຟມຢຣລວສຫອຮໜໝຯະັາຳິີຶືຸູົຼຽເແໂໃໄໆ່້໊໋໌ໍ໐໑໒໓໔໕໖໗໘໙"
PUNCTUATION = " .,:;/-()\"'%?!&@+=*#“”•₭$"
# Class 0 is the CTC blank, so the class of CHARACTERS[i] is i + 1.
CHARACTERS = LAO_CHARACTERS + string.ascii_letters + string.digits + PUNCTUATION

# The word list comes from a web crawl. This pattern rejects entries with misplaced marks.
LAO_WORD = re.compile("(?:[ເແໂໃໄ]?[ກ-ຮໜໝ]ຼ?[ັິີຶືຸູົໍ]?[່້໊໋໌]?(?:ຳ|າະ?|ະ|ຽ)?ໆ?)+")
DOT_LEADER = re.compile(r"\.{3,}")
HELD_OUT_WORD_MODULUS = 20

LAO_CONSONANTS = "ກຂຄງຈສຊຍດຕຖທນບປຜຝພຟມຢຣລວຫອຮ"
LAO_MONTHS = "ມັງກອນ ກຸມພາ ມີນາ ເມສາ ພຶດສະພາ ມິຖຸນາ ກໍລະກົດ ສິງຫາ ກັນຍາ ຕຸລາ ພະຈິກ ທັນວາ"
ENGLISH_FUNCTION_WORDS = "the of and to in a is for on that by with I it as at be all will this"


def get_label(text: str) -> str:
    """Returns the expected recogniser output for `text`: dot leaders are read as a space."""
    return " ".join(DOT_LEADER.sub(" ", text).split())


def load_words(path: Path, is_held_out: bool) -> list[str]:
    """Returns one side of a split by checksum, with SARA AM as a single code point."""
    text = re.sub("ໍ([່້໊໋]?)າ|([່້໊໋])ໍາ", r"\1\2ຳ", path.read_text(encoding="utf-8"))
    return [
        word
        for word in text.replace("ເເ", "ແ").split()
        if (zlib.crc32(word.lower().encode()) % HELD_OUT_WORD_MODULUS == 0) == is_held_out
    ]


class Corpus:
    def __init__(self, source_directory: Path, generator: random.Random, is_held_out: bool):
        self.generator = generator
        lao_words = load_words(source_directory / "lao.words", is_held_out)
        english_words = load_words(source_directory / "eng.words", is_held_out)
        self.lao_words = [word for word in lao_words if LAO_WORD.fullmatch(word)]
        self.english_words = [word for word in english_words if re.fullmatch("[A-Z]?[a-z]+", word)]

    def generate_lao_word(self) -> str:
        word = self.generator.choice(self.lao_words)
        if self.generator.random() < 0.7:
            return word.replace("ຫນ", "ໜ").replace("ຫມ", "ໝ")
        return word

    def generate_english_word(self) -> str:
        if self.generator.random() < 0.25:
            return self.generator.choice(ENGLISH_FUNCTION_WORDS.split())
        word = self.generator.choice(self.english_words)
        return self.generator.choices([word.lower(), word, word.upper()], [5, 4, 1])[0]

    def generate_digits(self, max_length: int = 4) -> str:
        length = self.generator.randint(1, max_length)
        return "".join(self.generator.choices(string.digits, k=length))

    def generate_abbreviation(self) -> str:
        alphabet = LAO_CONSONANTS if self.generator.random() < 0.8 else string.ascii_uppercase
        return "".join(self.generator.choices(alphabet, k=self.generator.randint(2, 4)))

    def generate_date(self) -> str:
        day, month = self.generator.randint(1, 31), self.generator.randint(1, 12)
        year = self.generator.randint(1985, 2045)
        month_name = LAO_MONTHS.split()[month - 1]
        return self.generator.choice(
            [
                f"{day:02}/{month:02}/{year}",
                f"{day}.{month}.{year}",
                f"{day:02}-{month:02}-{year}",
                f"{day} {month_name} {year}",
                f"{day:02} {month_name} {year}",
            ]
        )

    def generate_number(self) -> str:
        digits = self.generate_digits
        return self.generator.choice(
            [
                digits(),
                digits(2),
                f"{digits(2)}.",
                f"{digits(1)}.{digits(2)}",
                f"{digits(2)}%",
                f"{digits(3)}{self.generator.choice('.,')}{self.generator.randrange(1000):03}",
                f"{digits()}/{self.generate_abbreviation()}",
                f"{digits()}/{self.generate_abbreviation()}.{self.generate_abbreviation()}",
                f"+{digits(3)} {digits(2)}-{digits()}",
                self.generate_date(),
            ]
        )

    def generate_rare_token(self) -> str:
        """Covers characters and syllables that the word lists rarely contain."""
        choose = self.generator.choice
        return choose(
            [
                choose(PUNCTUATION[1:]),
                "".join(self.generator.choices("໐໑໒໓໔໕໖໗໘໙", k=2)),
                f"{self.generate_english_word()}@{self.generate_english_word()}".lower(),
                self.generate_abbreviation(),
                choose(LAO_CONSONANTS) + choose("ັິີຶືຸູົໍ") + choose("່້໊໋"),
                choose(LAO_CONSONANTS) + choose("ິີຶື") + choose(LAO_CONSONANTS),
                choose(["ຯລຯ", "-", "•", choose(LAO_CONSONANTS) + "."]),
            ]
        )

    def generate_token(self, is_english: bool) -> str:
        """Returns a word or number with its punctuation and trailing space."""
        word_source = self.generate_english_word if is_english else self.generate_lao_word
        sources = [
            word_source,
            self.generate_number,
            self.generate_english_word,
            self.generate_rare_token,
        ]
        source = self.generator.choices(sources, [78, 11, 3, 8])[0]
        template = self.generator.choices(
            ["{}", "{},", "{}.", "{};", "{}:", "({})", "“{}”", '"{}"', "{}/"],
            [74, 9, 5, 4, 3, 3, 1, 0.5, 0.5],
        )[0]
        is_joined = source == self.generate_lao_word and template == "{}"
        separator = "" if is_joined and self.generator.random() < 0.55 else " "
        return template.format(source()) + separator
