class Editor:
    def __init__(self):
        self.words = []

    def add_word(self, word):
        self.words.append(word)

    def undo_edit(self):
        return None

    def redo_edit(self):
        return None


# Leave the code below as it is.
editor = Editor()
for action in input("Edits: ").split():
    if action == "<":
        editor.undo_edit()
    elif action == ">":
        editor.redo_edit()
    else:
        editor.add_word(action)
print(editor.words)
