"""Starting patterns. Each # is a live cell."""

PATTERNS = {
    "glider": [
        ".#.",
        "..#",
        "###",
    ],
    "spaceship": [
        "#..#.",
        "....#",
        "#...#",
        ".####",
    ],
    "oscillator": [
        "..#....#..",
        "##.####.##",
        "..#....#..",
    ],
    "explosion": [
        ".##",
        "##.",
        ".#.",
    ],
}
