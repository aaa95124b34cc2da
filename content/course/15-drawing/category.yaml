title: Drawing
topic: "Draw with turtle graphics: shapes, colours, spirals, a night sky and a fractal tree."
icon: turtle
