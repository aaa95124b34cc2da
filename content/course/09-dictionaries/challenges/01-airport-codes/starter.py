cities = {
    "LIM": "Lima",
    "LIS": "Lisbon",
    "NBO": "Nairobi",
    "OSL": "Oslo",
}
code = input()

# Print the city.
