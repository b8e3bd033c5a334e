"""One generator for each export format. None holds all tags or photos in memory."""
