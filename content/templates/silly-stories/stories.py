"""Stories by title. Each {name} is a placeholder."""

STORIES = {
    "Breaking news": (
        "Traffic in {town} stopped today when one "
        "{adjective} {animal} took charge of a bus. "
        "'It drove rather well,' said {name}, a "
        "passenger, 'but it would only accept {food} "
        "as the fare.' The {animal} starts full time "
        "on Monday."
    ),
    "A note for the teacher": (
        "Please excuse {name} from homework. Our "
        "{animal} mistook it for {food}, ate every "
        "page and left on the night train to {town}. "
        "We hear it is now top of the class there, "
        "which makes us all feel very {adjective}."
    ),
    "One-star review": (
        "The worst hotel in {town}. My pillow was "
        "stuffed with {food} and the shower smelled "
        "{adjective}. When I asked for the manager, "
        "they brought me their {animal}, wearing a "
        "badge that said {name}. Lovely manager, "
        "to be fair."
    ),
}
