"""CSV and XLSX downloads of the records that a user may see."""
