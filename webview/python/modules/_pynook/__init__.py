"""The Python side of Pynook's runtime."""
