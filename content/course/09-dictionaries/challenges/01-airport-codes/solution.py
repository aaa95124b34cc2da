cities = {
    "LIM": "Lima",
    "LIS": "Lisbon",
    "NBO": "Nairobi",
    "OSL": "Oslo",
}
code = input("Code: ")

code = code.upper()
fallback = "Unknown airport"
print(cities.get(code, fallback))
