"""Finds or creates the topic, speakers, hotel and venue that a row names."""

import json
from functools import cache
from importlib.resources import files
from uuid import UUID

from gremio.back_office.importer.cells import fold_name
from gremio.back_office.importer.parse import Row
from gremio.back_office.importer.records import Catalogue, Record
from gremio.catalogue.models import Hotel, Speaker, Topic, Venue


def resolve_topic(catalogue: Catalogue, row: Row, current_id: UUID | None) -> Record:
    topics, name = catalogue[Topic], row.values["topic"]
    topic = _choose_record(row, "topic", topics.find_by_name(name), {current_id})
    return topic or topics.add_new(name=name)


def resolve_speaker_ids(catalogue: Catalogue, row: Row, current_ids: set[UUID]) -> set[UUID]:
    speakers, names = catalogue[Speaker], row.values.get("speakers", [])
    bios = row.values.get("speaker_bios", [""] * len(names))
    if len(bios) != len(names):
        raise row.create_error(
            "speaker_bios", f'has {len(bios)} bios for {len(names)} speakers; separate them by "|"'
        )
    speaker_ids = set()
    for name, bio in zip(names, bios, strict=True):
        speaker = _choose_record(row, "speakers", speakers.find_by_name(name), {*current_ids})
        speaker = speaker or speakers.add_new(name=name, bio="")
        if bio:
            speaker.assign_value(row, "speaker_bios", column="bio", value=bio)
        speaker_ids.add(speaker.id)
    return speaker_ids or current_ids


def resolve_hotel(catalogue: Catalogue, row: Row, current_id: UUID | None) -> Record:
    """A hotel is identified by its name, narrowed by whichever of city and postcode are given."""
    hotels, venues = catalogue[Hotel], catalogue[Venue].by_id
    if "hotel" in row.values:
        candidates = hotels.find_by_name(row.values["hotel"])
    else:
        candidates = [hotels.by_id[current_id]] if current_id else []
    candidates = [
        hotel for hotel in candidates if _matches_venue(row, venues[hotel.values["venue_id"]])
    ]
    hotel = _choose_record(row, "hotel", candidates, {current_id}) or _create_hotel(catalogue, row)
    hotel.assign_cells(row, "address", "phone", "website", "nightly_rate_cents")
    venues[hotel.values["venue_id"]].assign_cells(row, "lat", "lng")
    return hotel


def _create_hotel(catalogue: Catalogue, row: Row) -> Record:
    row.require_values("hotel", purpose="a seminar in person at a new location")
    row.require_values("address", "city", purpose="a new hotel")
    candidates = catalogue[Venue].find_by_name(row.values["city"])
    candidates = [venue for venue in candidates if _matches_venue(row, venue)]
    venue = _choose_record(row, "city", candidates, set()) or _create_venue(catalogue, row)
    return catalogue[Hotel].add_new(
        name=row.values["hotel"],
        venue_id=venue.id,
        phone=None,
        website=None,
        nightly_rate_cents=None,
    )


def _create_venue(catalogue: Catalogue, row: Row) -> Record:
    row.require_values("postcode", purpose="a new venue")
    postcode = row.values["postcode"]
    if "lat" in row.values or "lng" in row.values:
        row.require_values("lat", "lng", purpose="a pair of coordinates")
        lat, lng = row.values["lat"], row.values["lng"]
    elif postcode in _load_postcode_coordinates():
        lat, lng = _load_postcode_coordinates()[postcode]
    else:
        raise row.create_error(
            "postcode", 'is unknown; give the new venue\'s "Breitengrad" and "Längengrad"'
        )
    return catalogue[Venue].add_new(city=row.values["city"], postcode=postcode, lat=lat, lng=lng)


def _matches_venue(row: Row, venue: Record) -> bool:
    return all(
        fold_name(row.values[key]) == fold_name(venue.values[key])
        for key in ("postcode", "city")
        if key in row.values
    )


def _choose_record(
    row: Row, key: str, candidates: list[Record], current_ids: set[UUID | None]
) -> Record | None:
    """Among equally named records, only the one that the seminar already has is a safe choice."""
    candidates = [record for record in candidates if record.id in current_ids] or candidates
    if len(candidates) > 1:
        hint = "; add the postcode" if key in ("hotel", "city") else ""
        raise row.create_error(key, f"matches {len(candidates)} entries in the database{hint}")
    return candidates[0] if candidates else None


@cache
def _load_postcode_coordinates() -> dict[str, tuple[float, float]]:
    """postcodes.json links to the app's file, whose format is in data/README.md."""
    groups = json.loads((files("gremio.back_office.importer") / "postcodes.json").read_bytes())
    return {
        prefix + suffix: (float(lat), float(lng))
        for prefix, group in groups.items()
        for suffix, lat, lng, _ in (entry.split(";") for entry in group.split("|"))
    }
