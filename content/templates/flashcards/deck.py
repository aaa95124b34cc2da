"""The cards. Each key is a front, each value a back."""

INSTRUCTION = "Type each Spanish word in English."

CARDS = {
    "gato": "cat",
    "perro": "dog",
    "agua": "water",
    "libro": "book",
    "manzana": "apple",
    "ventana": "window",
    "queso": "cheese",
    "lunes": "Monday",
    "verde": "green",
    "playa": "beach",
    "lluvia": "rain",
    "invierno": "winter",
}
