title: Files
topic: "Save data for next time: open, read, write and append text files, CSV and JSON."
icon: file-text
