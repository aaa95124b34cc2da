# Keep asking until the rating is valid.
