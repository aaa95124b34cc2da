"""Changes to standard modules, each applied when its module is first imported."""
