cities = {
    "LIM": "Lima",
    "LIS": "Lisbon",
    "NBO": "Nairobi",
    "OSL": "Oslo",
}
code = input("Code: ")

# Print the city.
