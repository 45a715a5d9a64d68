from pydantic import Field, field_validator

from caskline.core.schemas import RequestSchema, ResponseSchema


class CityQuery(RequestSchema):
    query: str = Field(min_length=2, max_length=100)


class CityRead(ResponseSchema):
    name: str
    region: str = Field(description="A state code such as IA, or empty.")
    country: str = Field(description="The ISO 3166-1 alpha-2 code.")
    lat: float
    lng: float
    time_zone: str

    @field_validator("region")
    @classmethod
    def omit_numeric_region(cls, region: str) -> str:
        """GeoNames numbers most countries' regions, which means nothing to a user."""
        return region if region.isalpha() else ""


class CityList(ResponseSchema):
    items: list[CityRead]
