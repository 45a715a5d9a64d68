"""Headers and enum values as users read them. The importer recognizes both languages' headers."""

from collections.abc import Iterable

from caskline.users.models import Language

_SPANISH = {
    "Account ID": "Código de cliente",
    "Account name": "Nombre del cliente",
    "Address": "Dirección",
    "Latitude": "Latitud",
    "Longitude": "Longitud",
    "Approximate latitude": "Latitud aproximada",
    "Approximate longitude": "Longitud aproximada",
    "Channel": "Canal",
    "Tier": "Nivel",
    "Market": "Mercado",
    "Distributor": "Distribuidor",
    "Sales rep": "Vendedor",
    "License number": "Número de licencia",
    "Last visit": "Última visita",
    "Contact name": "Nombre del contacto",
    "Contact title": "Cargo",
    "Phone": "Teléfono",
    "E-mail": "Correo electrónico",
    "Status": "Estado",
    "Check-in": "Entrada",
    "Check-out": "Salida",
    "Minutes": "Minutos",
    "Distance (m)": "Distancia (m)",
    "Flagged": "Marcada",
    "Notes": "Notas",
    "Date": "Fecha",
    "Item code": "Código de producto",
    "Product name": "Nombre del producto",
    "Brand": "Marca",
    "Supplier": "Proveedor",
    "Category": "Categoría",
    "Size (ml)": "Tamaño (ml)",
    "Units": "Unidades",
    "9 L cases": "Cajas de 9 L",
    "Amount": "Importe",
    "Submitted": "Enviada",
    "Version": "Versión",
    "Yes": "Sí",
    "No": "No",
    "On-premise": "Consumo en el local",
    "Off-premise": "Para llevar",
    "Open": "Abierta",
    "Completed": "Completada",
    "Abandoned": "Abandonada",
    "Beer": "Cerveza",
    "Wine": "Vino",
    "Spirits": "Destilados",
    "Ready to drink": "Listo para beber",
    "Non-alcoholic": "Sin alcohol",
}
_ENUM_LABELS = {
    "on_premise": "On-premise",
    "off_premise": "Off-premise",
    "open": "Open",
    "completed": "Completed",
    "abandoned": "Abandoned",
    "beer": "Beer",
    "wine": "Wine",
    "spirits": "Spirits",
    "rtd": "Ready to drink",
    "non_alc": "Non-alcoholic",
}


def translate_label(language: Language, english_label: str) -> str:
    return _SPANISH[english_label] if language is Language.SPANISH else english_label


def translate_labels(language: Language, english_labels: Iterable[str]) -> list[str]:
    return [translate_label(language, label) for label in english_labels]


def translate_enum(language: Language, value: str) -> str:
    return translate_label(language, _ENUM_LABELS[value])
