"""Paths that webview/python/file-system.ts and the library build also use."""

PROJECT_DIRECTORY = "/project"
PROJECT_PREFIX = PROJECT_DIRECTORY + "/"
# The prefix of `co_filename` for every module under webview/python/modules.
RUNTIME_PREFIX = "/lib/pynook/"
