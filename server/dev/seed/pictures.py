"""Illustrations that stand in for seminar photos."""

from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageOps

WIDTH, HEIGHT = 2400, 1600
CLOTHING_COLORS = ["#1B7230", "#E9A23B", "#1757A6", "#C8553D", "#6B3FB0", "#2A9D8F", "#3D405B"]
SKIN_COLORS = ["#F2C9A5", "#8D5A3B", "#E0AC82", "#F6D7BD", "#B97A52"]
HAIR_COLORS = ["#3B2A20", "#1E1B1A", "#B5772F", "#8C8C8C"]


def draw_seminar_room() -> bytes:
    image = _create_gradient("#F7F1E5", "#EADFC8")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 1150, WIDTH, HEIGHT), "#C79A6B")
    for left in (140, 560):
        draw.rectangle((left, 180, left + 360, 820), "#BFE3F5", "white", 24)
        draw.pieslice((left + 24, 620, left + 336, 972), 180, 360, "#8CC98F")
        draw.line((left, 440, left + 360, 440), "white", 16)
    draw.rounded_rectangle((1100, 200, 1900, 780), 20, "white", "#5C635E", 14)
    for index, bar_height in enumerate((140, 230, 310, 420)):
        left = 1210 + index * 155
        draw.rounded_rectangle((left, 700 - bar_height, left + 110, 700), 12, "#62C268")
    draw.line((2060, 800, 1860, 600), CLOTHING_COLORS[3], 56)
    draw.ellipse((1815, 555, 1885, 625), SKIN_COLORS[3])
    _draw_person(draw, x=2100, y=620, bottom=1390, variant=3)
    for index in range(5):
        _draw_person(draw, x=300 + index * 360, y=960, bottom=1320, variant=index * 2)
    draw.rounded_rectangle((80, 1270, 2320, 1400), 30, "#FFF9EE")
    for index in range(5):
        left = 220 + index * 360
        draw.rounded_rectangle((left, 1295, left + 160, 1365), 8, "#DCE7F5")
    for left in (220, 2120):
        draw.rectangle((left, 1400, left + 60, HEIGHT), "#5C635E")
    return _encode_jpeg(image)


def draw_group_photo() -> bytes:
    image = _create_gradient("#8FCDF0", "#F3FAFD")
    draw = ImageDraw.Draw(image)
    draw.ellipse((1850, 120, 2110, 380), "#FFE08A")
    draw.ellipse((-700, 760, 1500, 2000), "#A5D6A7")
    draw.ellipse((900, 700, 3200, 2100), "#81C784")
    for x, y in ((230, 560), (640, 440), (2200, 620)):
        draw.rectangle((x - 24, y, x + 24, y + 520), "#7A5638")
        draw.ellipse((x - 200, y - 240, x + 200, y + 200), "#3E8E4F")
    for index in range(6):
        _draw_person(draw, x=450 + index * 300, y=800, bottom=HEIGHT, variant=index + 1)
    for index in range(7):
        _draw_person(draw, x=300 + index * 300, y=1110, bottom=HEIGHT + 100, variant=index * 3)
    return _encode_jpeg(image)


def draw_harbour_evening() -> bytes:
    random = Random(1)
    horizon = 1050
    image = _create_gradient("#5B5F97", "#FFC38B")
    draw = ImageDraw.Draw(image)
    draw.ellipse((1300, 480, 1780, 960), "#FFE3A3")
    for left in range(0, WIDTH, 200):
        top = horizon - random.randint(200, 420)
        draw.rectangle((left, top, left + 190, horizon), "#3D3553")
        draw.polygon([(left, top), (left + 95, top - 110), (left + 190, top)], "#3D3553")
        for y in range(top + 30, horizon - 60, 80):
            for x in (left + 30, left + 82, left + 134):
                if random.random() < 0.55:
                    draw.rectangle((x, y, x + 26, y + 42), "#FFD27F")
    draw.rectangle((0, horizon, WIDTH, HEIGHT), "#34507A")
    for y in range(horizon + 40, HEIGHT, 56):
        half_width = random.randint(90, 300)
        draw.rounded_rectangle((1540 - half_width, y, 1540 + half_width, y + 14), 7, "#F6C58E")
    draw.polygon([(420, 1340), (960, 1340), (870, 1440), (500, 1440)], "#C8553D")
    draw.polygon([(700, 860), (700, 1320), (940, 1320)], "#FFF9EE")
    draw.polygon([(675, 960), (675, 1320), (470, 1320)], "#F0E2CB")
    return _encode_jpeg(image)


def _create_gradient(top_color: str, bottom_color: str) -> Image.Image:
    gradient = ImageOps.colorize(Image.linear_gradient("L"), top_color, bottom_color)
    return gradient.resize((WIDTH, HEIGHT))


def _draw_person(draw: ImageDraw.ImageDraw, *, x: int, y: int, bottom: int, variant: int) -> None:
    """Draw a figure whose head is centred on (`x`, `y`); `variant` selects its colors."""
    clothing_color = CLOTHING_COLORS[variant % len(CLOTHING_COLORS)]
    draw.rounded_rectangle((x - 135, y + 105, x + 135, bottom), 100, clothing_color)
    draw.ellipse((x - 98, y - 112, x + 98, y + 70), HAIR_COLORS[variant % len(HAIR_COLORS)])
    draw.ellipse((x - 80, y - 66, x + 80, y + 100), SKIN_COLORS[variant % len(SKIN_COLORS)])
    for eye_x in (x - 30, x + 30):
        draw.ellipse((eye_x - 8, y - 2, eye_x + 8, y + 14), "#2B2118")
    draw.arc((x - 34, y + 16, x + 34, y + 66), 20, 160, "#2B2118", 7)


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    # ImageDraw does not anti-alias; downsampling smooths the edges.
    image.reduce(2).save(output, "JPEG", quality=92)
    return output.getvalue()
