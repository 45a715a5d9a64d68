"""Generated demo data, dated relative to today. Every brand, outlet and person is fictional."""
