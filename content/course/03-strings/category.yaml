title: Strings
topic: 'Work with text: length, indexes, slices, string methods, f-strings and number formatting.'
icon: quote
