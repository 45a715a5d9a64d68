"""Development entry points, stand-ins and demo data. The server never imports this package."""
