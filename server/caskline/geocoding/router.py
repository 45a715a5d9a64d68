from contextlib import closing
from typing import Annotated

from fastapi import APIRouter, Query

from caskline.auth.dependencies import AdminScope
from caskline.geocoding.gazetteer import Gazetteer
from caskline.geocoding.normalization import normalize_name
from caskline.geocoding.schemas import CityList, CityQuery, CityRead

MAX_CITY_COUNT = 8

router = APIRouter(tags=["geocoding"])


@router.get("/geocoding/cities")
def search_cities(query: Annotated[CityQuery, Query()], _scope: AdminScope) -> CityList:
    """Find cities by the start of their name. "Ames, IA" also narrows by region or country code."""
    name, _, area_code = query.query.partition(",")
    with closing(Gazetteer()) as gazetteer:
        places = gazetteer.search_places(
            normalize_name(name), area_code.strip().upper(), MAX_CITY_COUNT
        )
    return CityList(items=[CityRead.model_validate(place) for place in places])
