title: Modules
topic: "Import math, random, datetime, time and collections, then write a module of your own."
icon: package
