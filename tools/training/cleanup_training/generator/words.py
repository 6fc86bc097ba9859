"""Random words, numbers and formulas. They only have to look like an exam paper."""

from string import ascii_letters, ascii_lowercase

from ..sampling import Random, choose_item, is_drawn

SCRIPTS = (
    "latin",
    "latin",
    "latin",
    "korean",
    "korean",
    "chinese",
    "chinese",
    "japanese",
    "japanese",
)
LATIN_LETTERS = "eeeeeetttttaaaaooooiiiinnnnssssrrrhhhlllddccuummffppggwwyyb" + ascii_lowercase
COMMON_HANGUL = "의을를이가은는에서다고한하시오수것값로과때그모두구점있대"
HIRAGANA = "".join(map(chr, range(0x3041, 0x3094)))
KANA = HIRAGANA * 2 + "".join(map(chr, range(0x30A1, 0x30F4))) + "しくつへのいうりてんーー" * 3
SYMBOLS = "①②③④⑤①②③④⑤①②③④⑤㉠㉡㉢ⓐⓑ□○△×÷±≤≥→←∠°℃※•●■▲★◆~…%=+-√∴⊥≠「」【】〈〉"
FORMULA_TERMS = (
    "V", "N", "NV", "V^N", "V_N", "N.N", "-N", "V(V)", "V'(V)", "(V-N)^N", "|V|", "e^{-V}",
    r"\dfrac{N}{N}", r"\dfrac{V^N-N}{\sqrt{V+N}}", r"\frac{V}{N}", r"\sqrt{N}", r"\sqrt{V^2+N}",
    r"\int_N^N V\,dV", r"\sum_{V=1}^{N}V", r"\lim_{V\to\infty}", r"\sin V", r"\log_N V",
    r"\overline{AB}", r"\vec{V}", r"\angle ABC", r"N^\circ", r"N\pi", r"\alpha", r"\theta",
    r"\left(\dfrac{V}{N}\right)", r"\left\{V_n\right\}", r"\beta", r"\lambda", r"0.\dot{N}",
    r"\int_N^{N.N}V(V)\,dV", r"\int", r"V\leq", r"\Sigma_V|\pi_V|", r"\left[\dfrac{N}{V}\right]",
)  # fmt: skip
# Plain algebra has no sign that only print has, so it is the easiest to mistake for working.
ALGEBRA_TERMS = ("V", "N", "NV", "VV", "NN", "V^2", "NV^2", "NV^N", "V_n", "S_N", "(V+N)", "V(V)")
ALGEBRA_OPERATORS = "++--=,"
FORMULA_OPERATORS = ("+", "-", "-", "=", "=", r"\times ", r"\div ", r"\leq ", ">", r"\cdot ", ",")


def sample_double_byte(random: Random, encoding: str, last_row: int) -> str:
    """Return a character from the frequent block of an EUC encoding, which starts at row 0xB0."""
    return bytes([random.integers(0xB0, last_row), random.integers(0xA1, 0xFF)]).decode(encoding)


def sample_character(random: Random, script: str) -> str:
    match script:
        case "korean" if is_drawn(random, 0.6):
            return choose_item(random, COMMON_HANGUL)
        case "korean":
            return sample_double_byte(random, "euc_kr", 0xC9)
        case "chinese":
            return sample_double_byte(random, "gb2312", 0xD7)
        case "japanese" if is_drawn(random, 0.65):
            return choose_item(random, KANA)
        case "japanese":
            return sample_double_byte(random, "euc_jp", 0xCF)
        case _:
            return choose_item(random, LATIN_LETTERS)


def sample_word(random: Random, script: str) -> str:
    length = random.integers(1, 9 if script == "latin" else 5)
    word = "".join(sample_character(random, script) for _ in range(length))
    if is_drawn(random, 0.15):
        word = word.upper() if is_drawn(random, 0.2) else word.capitalize()
    if is_drawn(random, 0.2):
        word += choose_item(random, "，。、" if script in ("chinese", "japanese") else "..,,?:;!’”")
    return word


def sample_number(random: Random) -> str:
    number = str(random.integers(10 ** random.integers(1, 4)))
    if is_drawn(random, 0.35):
        number += f".{random.integers(100)}"
    return choose_item(random, ("{}", "{}", "{}", "-{}", "–{}", "({})", "[{}]", "{}.")).format(
        number
    )


def sample_option_label(random: Random) -> str:
    return choose_item(random, ("({})", "{}.", "{})")).format(choose_item(random, "ABCDabcd1234"))


def sample_formula(random: Random) -> str:
    """Return a formula in Matplotlib's mathtext syntax."""
    is_algebra = is_drawn(random, 0.5)
    terms = ALGEBRA_TERMS if is_algebra else FORMULA_TERMS
    operators = ALGEBRA_OPERATORS if is_algebra else FORMULA_OPERATORS
    template = choose_item(random, terms)
    for _ in range(random.integers(6 if is_algebra else 4)):
        template += f"{choose_item(random, operators)} {choose_item(random, terms)}"
    substitutes = {"V": "xxxxyyabcfkmnt" * 4 + ascii_letters, "N": "0123456789"}
    return (
        "$" + "".join(choose_item(random, substitutes.get(char, char)) for char in template) + "$"
    )


def sample_working(random: Random) -> str:
    """Return a line of a student's arithmetic."""
    terms = (choose_item(random, ("{}", "{}", "{}x", "({})", "a", "y")) for _ in range(3))
    return "".join(
        term.format(random.integers(60)) + choose_item(random, "+-=x/,") for term in terms
    )[: random.integers(1, 12)]
