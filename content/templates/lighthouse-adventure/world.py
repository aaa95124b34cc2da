"""The rooms. "requires" maps an item to a hint."""

INTRO = (
    "A storm is rising, a ship is heading for the "
    "rocks, and the lighthouse has gone dark."
)
START_ROOM = "Beach"
GOAL_ROOM = "Lamp room"

ROOMS = {
    "Beach": {
        "text": "Waves crash at your feet. The tower "
        "is to the north, a boathouse to the east.",
        "exits": {"north": "Hall", "east": "Boathouse"},
    },
    "Boathouse": {
        "text": "Something glints among the wet nets.",
        "exits": {"west": "Beach"},
        "item": "key",
    },
    "Hall": {
        "text": "The door slams behind you. Iron "
        "stairs spiral up and down.",
        "exits": {
            "south": "Beach",
            "east": "Kitchen",
            "up": "Lamp room",
            "down": "Cellar",
        },
        "requires": {"key": "The door is locked."},
    },
    "Kitchen": {
        "text": "A cat sleeps on a note: 'Gone to the "
        "mainland. Spare oil is downstairs.'",
        "exits": {"west": "Hall"},
        "item": "candle",
    },
    "Cellar": {
        "text": "Your candle flickers over dusty cans.",
        "exits": {"up": "Hall"},
        "item": "oil",
        "requires": {"candle": "It is too dark to see."},
    },
    "Lamp room": {
        "text": "You pour the oil and lift your candle. "
        "Light sweeps the sea, and far below a horn "
        "sounds. The ship is safe!",
        "exits": {},
        "requires": {
            "oil": "You climb up, find the lamp has no "
            "fuel, and trudge back down.",
        },
    },
}
