import pytest

from common.geometry import Coordinates
from geocoding.reverse import Address, find_addresses
from geocoding.tests.factories import create_country_tile, create_place, create_sample_places

pytestmark = pytest.mark.django_db


def find_address(lat, lng):
    [address] = find_addresses([Coordinates(lat, lng)])
    return address


def test_addresses_are_in_the_order_of_the_positions():
    create_sample_places()
    rome, chicago = Coordinates(41.9, 12.5), Coordinates(41.88, -87.63)

    addresses = find_addresses([rome, chicago, rome])

    assert [address.city for address in addresses] == ["Rome", "Chicago", "Rome"]


def test_position_outside_every_town_is_near_the_closest():
    create_sample_places()

    assert find_address(45.9, 9.2) == Address("Near Milan, Italy", "Milan", "Italy", "IT")


def test_open_ocean_gives_the_coordinates():
    create_sample_places()

    assert find_address(0, -30) == Address("0.00000, -30.00000", None, None, None)


def test_land_far_from_any_town_keeps_its_country():
    create_country_tile(create_place("Algeria", (28, 2), code="DZ"), (0, 20, 10, 30))

    assert find_address(25, 5) == Address("25.00000, 5.00000", None, "Algeria", "DZ")


def test_town_in_the_same_country_beats_a_closer_town_across_the_border():
    usa = create_place("United States", (40, -99), code="US")
    canada = create_place("Canada", (60, -95), code="CA")
    create_place("Detroit", (42.33, -83.05), parent=usa)
    create_place("Windsor", (42.28, -83.05), parent=canada)
    create_country_tile(canada, (-84, 42, -82, 42.32))

    assert find_address(42.31, -83.05).city == "Windsor"


def test_nearest_town_can_be_across_the_antimeridian():
    fiji = create_place("Fiji", (-17, 178), code="FJ")
    create_place("Waiyevo", (-16.8, 179.95), parent=fiji, radius_meters=1_500)

    assert find_address(-16.8, -179.98).city == "Waiyevo"


def test_batch_takes_at_most_four_queries(django_assert_max_num_queries):
    create_sample_places()
    positions = [Coordinates(45.4642 - index / 100, 9.19) for index in range(500)]

    with django_assert_max_num_queries(4):
        find_addresses(positions)
