class Editor:
    def __init__(self):
        self.words = []
        self.undone = []

    def add_word(self, word):
        self.words.append(word)
        self.undone = []

    def undo_edit(self):
        if len(self.words) > 0:
            word = self.words.pop()
            self.undone.append(word)

    def redo_edit(self):
        if len(self.undone) > 0:
            word = self.undone.pop()
            self.words.append(word)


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
