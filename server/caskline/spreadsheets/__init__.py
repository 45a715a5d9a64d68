"""Reading of CSV, TSV, gzipped CSV and XLSX files, and of the values in their cells."""
