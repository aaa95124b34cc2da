title: Classes
topic: "Make your own types of object, with attributes, methods, self, inheritance and dataclasses."
icon: shapes
