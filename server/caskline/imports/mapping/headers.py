"""Header spellings of each field, as patterns over a header's letters and digits."""

import re
from functools import cache

from caskline.imports.fields import FIELDS_BY_KIND, ImportField, ImportKind
from caskline.spreadsheets.text import fold_text

_ID = r"(number|num|nbr|no|nr|id|code|cd|key|ref|reference|identifier)"
_NAME = r"(names?|nm)"
_OUTLET = (
    r"(account|acct|store|outlet|customer|cust|client|retailer|shipto|soldto|venue|premises?|prem"
    r"|establishment|estab|business|bus|location|loc|site|facility|shop|pub|bar|restaurant"
    r"|brewery|winery|distillery|dealer|buyer|place)"
)
# Qualifies an address as the outlet's own. Mailing, billing and owner addresses do not match.
_AT = rf"({_OUTLET}|physical|phys|actual|trading|delivery|shipping|ship|addr|address|street|dba)*"
_OF = r"(of(the)?(premises?|business|establishment))?"
_GEO = rf"({_OUTLET}|geo|geocoded?|geometry|gps|point|map|wgs84|coordinates?|address|decimal)*"
_DEGREES = r"(dd|deg|degrees|wgs84|coord|coordinate)?"
_ITEM = r"(item|product|prod|sku|article|material|stock)"
_LICENSE = r"(liquor|premises?|state|primary)?(licen[cs]e|lic|permit)"
_SOLD = r"(sold|shipped|delivered|invoiced|depleted)"
_SALES = r"(sales?|net|total|line|order|invoice)*"
_CURRENCY = r"(dollars?|usd|eur|gbp|cad|aud|mxn)"
_UNITS = r"(bottles?|btls?|units?|eaches|pieces)"
_COUNT = r"(qty|quantity|count)"
_VOLUME_UNIT = r"(in)?(ml|cl|l|ltr|lit(er|re)s?|millilit(er|re)s?|oz|floz|ounces?)"

_TRADE_NAME = (
    rf"{_OUTLET}?(dba|doingbusinessas|tradingas|trade|trading|operating|assumed|ta)"
    rf"({_NAME}|dba|tradename)*|nombrecomercial"
)
_OUTLET_NAME = (
    rf"{_OUTLET}+{_NAME}|nameof(the)?{_OUTLET}|nombredel?(cliente|negocio|establecimiento|tienda)"
)
_OUTLET_ID = rf"{_OUTLET}{_ID}|{_ID}of{_OUTLET}|(codigo|numero|id|no)(del?)?(cliente|tienda)"
_BARE_OUTLET = rf"(retail)?{_OUTLET}s?|cliente|establecimiento|tienda|negocio"

# Each field's patterns are in descending order of confidence.
_PATTERNS: dict[ImportField, tuple[str, ...]] = {
    ImportField.NAME: (
        _TRADE_NAME,
        _OUTLET_NAME,
        r"name|nombre|nom|aka(name)?",
        _BARE_OUTLET,
        rf"title|licen[cs]e{_NAME}",
    ),
    ImportField.LEGAL_NAME: (
        rf"(legal|corporate|corp|corporation|entity|registered)(business|entity)?{_NAME}"
        r"|razonsocial",
        rf"(licensee|licen[cs]eholder|permittee|permitholder|company|organi[sz]ation){_NAME}?",
        _OUTLET_NAME,
        rf"(applicant|taxpayer|operator|corporation|entity|backer){_NAME}|applicant",
        r"name",
    ),
    ImportField.EXTERNAL_ID: (
        rf"external{_ID}",
        _OUTLET_ID,
        r"id|uuid|code|codigo|(fsa|fhrs|tdlinx|crm|osm)(id|code)",
        _BARE_OUTLET,
    ),
    ImportField.LICENSE_NUMBER: (
        rf"{_LICENSE}(serial)?(number|num|nbr|no|nr)|(numero)?(de)?licencia",
        rf"{_LICENSE}(id|ref|reference)?|serial{_ID}|credential",
    ),
    ImportField.ADDRESS: (
        rf"{_AT}(address|addr|add)(line|ln)?1?{_OF}(address1)?|direccion|domicilio|adresse",
        rf"{_AT}(street|st|road){_NAME}1?|{_AT}street(line)?1?|calle|strasse|rue",
        rf"{_AT}(full|complete|formatted|civic|property){_AT}(address|addr)|{_AT}addressfull",
        rf"{_OUTLET}?(location|premises?)1?|ubicacion",
    ),
    ImportField.STREET_NUMBER: (
        rf"{_AT}(street|st|str|house|building|bldg|civic|address|addr)(number|num|nbr|no|nr)"
        r"|numeroexterior|hausnummer",
        r"house|building|number|numero",
    ),
    ImportField.STREET_DIRECTION: (rf"{_AT}(street|st|pre)(pre)?(direction|dir|prefix)",),
    ImportField.STREET_TYPE: (rf"{_AT}(street|st)(type|suffix|sfx)",),
    ImportField.ADDRESS_LINE_2: (
        rf"{_AT}(address|addr|add|street)(line|ln)?2|{_AT}address{_OF}address2|colonia"
        r"|additionaladdress(information)?",
        rf"{_AT}(suite|unit){_ID}?",
    ),
    ImportField.ADDRESS_LINE_3: (rf"{_AT}(address|addr|add|street)(line|ln)?3",),
    ImportField.CITY: (
        rf"{_AT}(city|town|suburb|citytown|towncity|posttown){_NAME}?|ciudad|ville|ort|stadt",
        rf"{_AT}(locality|municipality|village|citystate(zip)?)|localidad|municipio|poblacion",
        rf"{_AT}(address|addr)(line)?4",
    ),
    ImportField.REGION: (
        rf"{_AT}(state|province|prov|state(or)?province|provincestate)(code|name|abbr)?"
        r"|estado|provincia",
        rf"{_AT}(st|region)",
    ),
    ImportField.POSTAL_CODE: (
        rf"{_AT}(zip|post|postal|zip(or)?postal)(code|cd)?5?|codigopostal|codepostal|cp|plz",
    ),
    ImportField.COUNTRY: (rf"{_AT}country(code|name)?|pais",),
    ImportField.LAT: (
        rf"{_GEO}(latitude|latitud|lat){_DEGREES}y?|ylat(itude)?",
        rf"{_GEO}y{_DEGREES}|coordy",
    ),
    ImportField.LNG: (
        rf"{_GEO}(longitude|longitud|long|lng|lon){_DEGREES}x?|xlon(g|gitude)?",
        rf"{_GEO}x{_DEGREES}|coordx",
    ),
    ImportField.LOCATION: (
        rf"{_GEO}(location|coordinates|coords|geom|geometry|georeference|point|latlo?ng?|wkt)\d?"
        r"|thegeom|coordenadas",
    ),
    ImportField.CHANNEL: (
        r"(sales|trade)?channel|onoff(premises?)?|premises?(type)?|classoftrade|canal",
        rf"({_OUTLET}|{_LICENSE})(type|category|class|catdesc)(desc|description|name)?|group",
        r"type|category|tipo|amenity",
    ),
    ImportField.TIER: (rf"{_OUTLET}?(tier|grade|priority|class|segment|rating)|nivel",),
    ImportField.MARKET: (rf"(sales)?(market|territory){_NAME}?|mercado|territorio",),
    ImportField.DISTRIBUTOR: (rf"(distributors?|wholesaler|dist){_NAME}?|distribuidor(es)?",),
    ImportField.OWNER: (
        r"(sales|assigned)?(rep|representative|salesperson)(name|email)?|accountowner(email)?"
        r"|owneremail|assignedto|vendedor|responsable",
    ),
    ImportField.CONTACT_NAME: (
        rf"(primary|main)?contact(person|full)?{_NAME}?|(nombredel?)?contacto",
        rf"(buyer|manager){_NAME}?",
    ),
    ImportField.CONTACT_TITLE: (r"(contact|job)(title|role|position)|cargo|puesto", r"title|role"),
    ImportField.PHONE: (
        rf"(contact|{_OUTLET}|primary|main|work)?(phone|telephone|tel){_ID}?1?|telefono",
        r"(contact)?(mobile|cell)(phone)?|movil|celular",
    ),
    ImportField.EMAIL: (rf"(contact|{_OUTLET}|primary)?email(address)?|correo(electronico)?",),
    ImportField.ITEM_CODE: (
        rf"(dist|distributor)?{_ITEM}{_ID}|sku|(codigo|clave)(del?)?(producto|articulo)",
        rf"(supplier|vendor|nabca|csc){_ITEM}?code|{_ITEM}|producto|articulo",
        rf"(upc|ean|gtin|barcode|brand){_ID}?",
    ),
    ImportField.PRODUCT_NAME: (
        rf"({_ITEM}|im|wine|beer|label)({_NAME}|description|desc|descr|title)"
        r"|(nombre|descripcion)del?(producto|articulo)",
        rf"{_ITEM}|description|desc|producto|articulo|descripcion|wine|beer",
    ),
    ImportField.BRAND: (rf"{_ITEM}?brand(family)?({_NAME}|desc|description)?|marca",),
    ImportField.SUPPLIER: (
        rf"(supplier|vendor|producer|manufacturer|importer){_NAME}",
        r"supplier|vendor|producer|manufacturer|importer|proveedor|fabricante",
    ),
    ImportField.CATEGORY: (
        rf"({_ITEM}|beverage)?(category|class)({_NAME}|desc|description)",
        rf"({_ITEM}|beverage|liquor)?(category|class)|({_ITEM}|beverage|liquor)type|categoria",
    ),
    ImportField.SIZE: (
        rf"(bottle|unit|container|{_ITEM})(size|volume|vol)({_VOLUME_UNIT})?"
        rf"|size({_VOLUME_UNIT})?|(tamano|capacidad)({_VOLUME_UNIT})?",
        r"(volume|vol)?(in)?(ml|cl)|packsize|format",
    ),
    ImportField.UNITS_PER_CASE: (
        rf"({_UNITS}|{_COUNT})(per|in|a)(case|pack)|(case)?pack({_COUNT})?|casesize|bpc"
        r"|(unidades|botellas)porcaja",
        r"packsize",
    ),
    ImportField.DATE: (
        r"(invoice|inv|sales?|transaction|trans|txn|billing|depletion)(date|dt)(time)?"
        r"|dateof(sale|invoice)|fecha(de)?(factura|venta)",
        r"date(time)?|fecha|datum",
        r"(order|posting|document)(date|dt)|(ordered|sold|invoiced)(on|at|date)"
        r"|date(ordered|sold|invoiced)",
        r"(delivery|ship)(date|dt)|(shipped|delivered)(on|at|date)|date(shipped|delivered)",
        r"day|(week|month|period)(end|ending|start|starting)?(date)?|yearmonth|mes|periodo",
    ),
    ImportField.LINE_ID: (
        rf"(invoice|order|sales?|transaction)(and)?(item|line|lineitem){_ID}?"
        r"|line(item)?(id|key)|iddelinea",
    ),
    ImportField.INVOICE_NUMBER: (
        rf"(invoice|inv){_ID}?|(numero|no)?(de)?factura",
        rf"(order|document|doc|transaction){_ID}",
    ),
    ImportField.ACCOUNT_EXTERNAL_ID: (
        rf"{_OUTLET}?external{_ID}|{_OUTLET_ID}",
        _BARE_OUTLET,
        rf"({_LICENSE}|licensee){_ID}",
    ),
    ImportField.ACCOUNT_NAME: (_TRADE_NAME, _OUTLET_NAME, _BARE_OUTLET, r"name|licensee(name)?"),
    ImportField.UNIT_COUNT: (
        rf"{_UNITS}{_SOLD}|{_SALES}{_UNITS}{_COUNT}|{_COUNT}(in)?{_UNITS}"
        rf"|(sales?|net|total|number|num|no)(of)?{_UNITS}",
        r"bottles|btls|units|eaches|pieces|unidades|botellas",
        rf"{_SALES}{_SOLD}?(qty|quantity){_SOLD}?|cantidad|menge",
        r"(order|ordered)(qty|quantity)|(qty|quantity)ordered",
    ),
    ImportField.CASE_COUNT: (
        rf"{_SALES}(physical)?cases{_SOLD}?|case{_COUNT}|{_COUNT}(in)?cases|cajas",
    ),
    ImportField.AMOUNT: (
        rf"net(sales?|amount|amt|revenue|value|total)+{_CURRENCY}?",
        rf"{_SALES}(amount|amt|revenue|value|{_CURRENCY})+|(importe|monto)(total|neto)?|umsatz",
        rf"(ext|extended|total|line)(price|amount|amt|total|net|sales?)+{_CURRENCY}?|extension",
        rf"(sales?|total|subtotal|turnover|ventas?|gross(sales|amount)){_CURRENCY}?",
    ),
    ImportField.UNIT_PRICE: (
        rf"((unit|bottle)price|price(per)?(unit|bottle|each)){_CURRENCY}?|preciounitario",
        rf"price{_CURRENCY}?|precio",
    ),
}

# In a product list, a bare "name" or "code" can only be the product's.
_PRODUCT_LIST_PATTERNS: dict[ImportField, tuple[str, ...]] = {
    ImportField.PRODUCT_NAME: (r"name|nombre|title",),
    ImportField.ITEM_CODE: (rf"{_ID}|codigo",),
    ImportField.CATEGORY: (r"type|tipo|style",),
    ImportField.SIZE: (rf"(volume|vol)({_VOLUME_UNIT})?|{_VOLUME_UNIT}",),
    ImportField.SUPPLIER: (r"brewery|winery|distillery|company",),
}


def compact_header(header: str) -> str:
    """Reduce a header to lower-case letters and digits: `Store #` becomes `storeno`."""
    return fold_text(header.replace("#", "no").replace("$", "usd")).replace(" ", "")


def rank_header(kind: ImportKind, field: ImportField, header: str) -> int | None:
    """Return 0 for the field's best spelling, more for a weaker one, None for no match."""
    compact = compact_header(header[:80])
    spellings = [compact, compact_header(re.sub(r"[(\[].*", "", header[:80]))]
    patterns = _compile_patterns(kind, field)
    for penalty, spelling in enumerate(spellings):
        for rank, pattern in enumerate(patterns):
            if pattern.fullmatch(spelling):
                return rank + penalty
    return None


def is_known_header(kind: ImportKind, header: str) -> bool:
    return any(rank_header(kind, field, header) is not None for field in FIELDS_BY_KIND[kind])


@cache
def _compile_patterns(kind: ImportKind, field: ImportField) -> list[re.Pattern[str]]:
    patterns = _PATTERNS[field]
    if kind is ImportKind.PRODUCTS:
        patterns += _PRODUCT_LIST_PATTERNS.get(field, ())
    if kind is ImportKind.SALES and field is ImportField.CHANNEL:
        # In a sales file a bare "type" or "category" describes the product or the line.
        patterns = patterns[:-1]
    return [re.compile(pattern) for pattern in patterns]
