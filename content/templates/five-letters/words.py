"""The possible secret words."""

WORDS = """
    apple beach brave bread brick chair charm cloud
    crane dance dream eagle earth field flame flute
    frost ghost giant glass grape green heart honey
    horse house jelly juice knife laugh lemon light
    magic mango maple money mouse music night ocean
    olive paint paper peach piano pilot plant pride
    queen quiet radio river robot scarf shark sheep
    smile snake space spoon stone storm sugar table
    tiger toast train uncle voice water whale world
""".split()
