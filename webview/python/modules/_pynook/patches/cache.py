"""The C cache wrapper overflows the engine's stack a few hundred calls deep; Python's does not."""

import sys
from importlib import import_module

# typing imports functools, so it cannot be imported while functools is being patched.
TYPE_CHECKING = False
if TYPE_CHECKING:
    from collections.abc import Callable
    from typing import Any


def _compensate_depth(function: Callable[..., Any]) -> Callable[..., Any]:
    """Keep this frame and the cache wrapper's out of the recursion limit, as C frames are."""

    def call_uncached(*arguments: Any, **keywords: Any) -> Any:
        sys.setrecursionlimit(sys.getrecursionlimit() + 2)
        try:
            return function(*arguments, **keywords)
        finally:
            try:
                sys.setrecursionlimit(sys.getrecursionlimit() - 2)
            except RecursionError:
                # The deepest frame is above the lowered limit.
                pass

    return call_uncached


def patch_functools(functools: Any) -> None:
    accelerator = import_module("_functools")
    if vars(accelerator).pop("_lru_cache_wrapper", None) is not None:
        # Without the accelerator's wrapper, executing the module keeps its Python definition.
        exec(functools.__loader__.get_code("functools"), vars(functools))
    create_wrapper = functools._lru_cache_wrapper

    def create_compensated_wrapper(function: Callable[..., Any], *options: Any) -> Any:
        return create_wrapper(_compensate_depth(function), *options)

    functools._lru_cache_wrapper = create_compensated_wrapper
