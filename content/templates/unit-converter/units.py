"""The size of each unit, relative to a base unit."""

UNITS = {
    "Length": {
        "mm": 0.001,
        "cm": 0.01,
        "m": 1,
        "km": 1000,
        "in": 0.0254,
        "ft": 0.3048,
        "yd": 0.9144,
        "mi": 1609.344,
    },
    "Weight": {
        "g": 0.001,
        "kg": 1,
        "oz": 0.028349523125,
        "lb": 0.45359237,
        "st": 6.35029318,
    },
    "Volume": {
        "ml": 0.001,
        "l": 1,
        "tsp": 0.005,  # metric
        "tbsp": 0.015,  # metric
        "uscup": 0.2365882365,
        "ukpint": 0.56826125,
    },
    "Speed": {
        "kph": 1,
        "mph": 1.609344,
        "mps": 3.6,
        "knot": 1.852,
    },
}
