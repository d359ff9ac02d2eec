"""What the places of each category are like. A pair of shares is (yes, no); the rest is unknown."""

from dataclasses import dataclass

from tuvalle.places.enums import Category

YesNoShares = tuple[float, float]


@dataclass(frozen=True, kw_only=True)
class PlaceProfile:
    # The category's share of the places that are not along a route.
    share: float
    # Near a town, on a shore, rural.
    location_shares: tuple[float, float, float]
    nouns: tuple[str, ...]
    descriptions: tuple[str, ...]
    # The longest walk from the end of the road.
    max_walk_m: float = 60
    firewood: YesNoShares = (0, 0)
    overnight: YesNoShares = (0, 0.4)
    free: YesNoShares = (0.7, 0)
    wheelchair: YesNoShares = (0.1, 0.4)
    dogs_allowed: YesNoShares = (0.55, 0.05)
    lit: YesNoShares = (0, 0)
    costs: tuple[str, ...] = ()
    reservation_share: float = 0


KEY_INSTRUCTIONS = (
    "Avain noudetaan luontokeskuksesta aukioloaikana.",
    "Ovessa on koodilukko. Koodi tulee varausvahvistuksessa.",
    "Avain on kyläkaupan kassalla, pantti 20 €.",
    "Avainlaatikko on puuvajan seinässä. Saat koodin varauksen yhteydessä.",
)

PLACE_PROFILES = {
    Category.LEAN_TO: PlaceProfile(
        share=0.25,
        location_shares=(0.25, 0.35, 0.4),
        nouns=("laavu",),
        descriptions=(
            "Hirsilaavu, jonka edessä on tulipaikka. Puuvaja ja kuivakäymälä ovat polun varrella.",
            "Kyläyhdistyksen ylläpitämä laavu. Viethän roskat mukanasi.",
            "Suojaisa laavu kuusikon laidassa. Nukkumaan mahtuu neljä.",
        ),
        max_walk_m=1200,
        firewood=(0.6, 0.12),
        overnight=(0.6, 0.08),
    ),
    Category.KOTA: PlaceProfile(
        share=0.1,
        location_shares=(0.3, 0.3, 0.4),
        nouns=("kota",),
        descriptions=(
            "Kodan keskellä on tulisija ja penkeillä tilaa viidelletoista.",
            "Latukahvila on auki hiihtokauden viikonloppuisin.",
        ),
        max_walk_m=800,
        firewood=(0.65, 0.08),
        overnight=(0.2, 0.35),
        free=(0.65, 0.12),
        costs=("Yksityiskäyttö 30 € / 3 h.",),
        reservation_share=0.12,
    ),
    Category.WILDERNESS_HUT: PlaceProfile(
        share=0.035,
        location_shares=(0, 0.25, 0.75),
        nouns=("tupa", "kämppä", "erätupa"),
        descriptions=(
            "Tuvassa on kamiina, kaasuliesi ja laverit kuudelle. Keitä vesi ennen juomista.",
            "Entinen savottakämppä. Tee lähtiessäsi sytykkeet seuraavalle.",
        ),
        max_walk_m=2500,
        firewood=(0.85, 0.03),
        overnight=(0.85, 0.07),
        free=(0.7, 0.2),
        wheelchair=(0.02, 0.6),
        dogs_allowed=(0.35, 0.25),
        costs=("15 € / hlö / yö.", "Koko tupa 60 € / vrk."),
        reservation_share=0.25,
    ),
    Category.SAUNA: PlaceProfile(
        share=0.05,
        location_shares=(0.15, 0.75, 0.1),
        nouns=("sauna", "savusauna", "kyläsauna"),
        descriptions=(
            "Puulämmitteinen sauna kahdeksalle. Täytä pata ennen kuin sytytät tulen.",
            "Yleiset vuorot keskiviikkoisin ja lauantaisin klo 17–20.",
        ),
        max_walk_m=300,
        firewood=(0.7, 0.05),
        free=(0.25, 0.55),
        dogs_allowed=(0.1, 0.45),
        costs=("8 € / hlö.", "Saunavuoro 25 € / 2 h."),
        reservation_share=0.5,
    ),
    Category.CAMPFIRE: PlaceProfile(
        share=0.235,
        location_shares=(0.3, 0.35, 0.35),
        nouns=("nuotiopaikka", "tulipaikka", "keittokatos"),
        descriptions=(
            "Tulikehä, ritilä ja penkit. Lähellä on tasaista maata teltalle.",
            "Taukopaikka kalliolla, josta näkee kauas.",
        ),
        max_walk_m=1200,
        firewood=(0.5, 0.2),
        overnight=(0.2, 0.25),
    ),
    Category.BEACH: PlaceProfile(
        share=0.11,
        location_shares=(0, 1, 0),
        nouns=("uimaranta", "uimapaikka"),
        descriptions=(
            "Loivasti syvenevä hiekkaranta, laituri ja pukukopit.",
            "Pieni uimapaikka ilman valvontaa. Talvella avanto.",
        ),
        wheelchair=(0.25, 0.3),
        dogs_allowed=(0.1, 0.6),
    ),
    Category.DISC_GOLF: PlaceProfile(
        share=0.05,
        location_shares=(0.9, 0, 0.1),
        nouns=("frisbeegolfrata", "frisbeegolfpuisto"),
        descriptions=("18 väylää vaihtelevassa metsämaastossa.", "Yhdeksän helppoa väylää."),
        free=(0.8, 0.1),
        lit=(0.08, 0.5),
        costs=("Päivämaksu 5 €.",),
    ),
    Category.OUTDOOR_GYM: PlaceProfile(
        share=0.11,
        location_shares=(1, 0, 0),
        nouns=("ulkokuntosali", "kuntoilupaikka", "kuntoportaat"),
        descriptions=("Avoinna aina. Ei talvikunnossapitoa.",),
        wheelchair=(0.35, 0.25),
        lit=(0.5, 0.2),
    ),
    Category.CARAVAN_AREA: PlaceProfile(
        share=0.025,
        location_shares=(0.35, 0.5, 0.15),
        nouns=("leirintäalue", "matkaparkki"),
        descriptions=("Sähköpaikkoja, huoltorakennus ja kemiallisen käymälän tyhjennys.",),
        overnight=(0.95, 0),
        free=(0.1, 0.8),
        wheelchair=(0.45, 0.15),
        dogs_allowed=(0.75, 0.05),
        lit=(0.5, 0.1),
        costs=("28 € / vrk, sähkö 6 €.", "Vaunupaikka 22 € / vrk."),
    ),
    Category.NATIONAL_PARK: PlaceProfile(
        share=0.001,
        location_shares=(0, 0, 1),
        nouns=("kansallispuisto",),
        descriptions=(
            "Vanhoja metsiä, soita ja kirkkaita lampia. Leiriydy vain merkityillä paikoilla.",
        ),
        max_walk_m=2000,
        firewood=(0.8, 0),
        overnight=(0.8, 0.1),
        free=(1, 0),
        wheelchair=(0.4, 0.2),
        dogs_allowed=(1, 0),
    ),
    Category.PARKING: PlaceProfile(
        share=0.034,
        location_shares=(0.4, 0.2, 0.4),
        nouns=("pysäköintialue",),
        descriptions=("Tilaa kymmenelle autolle. Aurataan talvella.",),
        max_walk_m=0,
        dogs_allowed=(0, 0),
        lit=(0.15, 0.4),
    ),
}
