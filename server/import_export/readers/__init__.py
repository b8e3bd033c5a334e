"""One reader for each file format. `readers.files.read_file` chooses among them."""
