cities = {
    "LIM": "Lima",
    "LIS": "Lisbon",
    "NBO": "Nairobi",
    "OSL": "Oslo",
}
code = input("Code: ")

code = code.upper()
print(cities.get(code, "Unknown airport"))
