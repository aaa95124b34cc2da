"""Reads types and attributes without executing user code.

`isinstance`, `getattr`, `vars` and even `cls.__name__` can reach a user-defined property,
`__getattribute__` or metaclass, so this module uses only the interpreter's own descriptors.
"""

import sys
from collections.abc import Mapping
from types import (
    BuiltinFunctionType,
    FunctionType,
    GetSetDescriptorType,
    MemberDescriptorType,
    MethodType,
    ModuleType,
)
from typing import Any

_TYPE_DESCRIPTORS: Mapping[str, Any] = vars(type)


def get_class_name(cls: type) -> str:
    return _TYPE_DESCRIPTORS["__name__"].__get__(cls)


def get_class_namespaces(cls: type) -> list[Mapping[str, Any]]:
    """Returns the `__dict__` of each class in the method resolution order of `cls`."""
    bases = _TYPE_DESCRIPTORS["__mro__"].__get__(cls)
    return [_TYPE_DESCRIPTORS["__dict__"].__get__(base) for base in bases]


def get_module_name(cls: type) -> str:
    try:
        name = _TYPE_DESCRIPTORS["__module__"].__get__(cls)
    except AttributeError:
        return ""
    return name if type(name) is str else ""


def get_definition_name(value: Any) -> str | None:
    """Returns the name of a function, method, class or module, and None for any other value."""
    cls = type(value)
    if cls is FunctionType or cls is BuiltinFunctionType:
        return value.__name__
    if cls is MethodType:
        return get_definition_name(value.__func__)
    if cls is ModuleType:
        name = vars(value).get("__name__")
        return name if type(name) is str else ""
    return get_class_name(value) if issubclass(cls, type) else None


def is_project_class(cls: type, project_prefix: str) -> bool:
    module_name = get_module_name(cls)
    module = sys.modules.get(module_name)
    path = vars(module).get("__file__") if type(module) is ModuleType else None
    return module_name == "__main__" or (type(path) is str and path.startswith(project_prefix))


class AttributeReader:
    """Reads the `__dict__` and slots of the instances of one class."""

    def __init__(self, cls: type) -> None:
        self._dict_descriptor: Any = None
        self._slots: list[tuple[str, MemberDescriptorType]] = []
        for namespace in reversed(get_class_namespaces(cls)):
            descriptor = namespace.get("__dict__")
            if type(descriptor) is GetSetDescriptorType or type(descriptor) is MemberDescriptorType:
                self._dict_descriptor = descriptor
            if "__slots__" in namespace:
                members = namespace.items()
                self._slots += [item for item in members if type(item[1]) is MemberDescriptorType]

    def read_attributes(self, value: object) -> dict[str, Any]:
        attributes: dict[str, Any] = {}
        for name, slot in self._slots:
            try:
                attributes[name] = slot.__get__(value)
            except AttributeError:
                continue  # The slot is unassigned.
        if self._dict_descriptor is not None:
            items = dict.items(self._dict_descriptor.__get__(value))
            attributes.update(item for item in items if type(item[0]) is str)
        return attributes
