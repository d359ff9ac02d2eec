import { defineMessages } from '../defineMessages';

export const directions = defineMessages({
 "en": {
  "title": "Directions",
  "steps": "Steps",
  "showWholeTrip": "Show the whole trip",
  "failed": "No driving directions",
  "roadCredit": "Roads © OpenStreetMap contributors. Forest roads may be gated or unploughed; follow the signs.",
  "sampleRoads": "Sample data: these roads are invented.",
  "origin": {
   "title": "Where do you start?",
   "label": "Starting point",
   "placeholder": "Town or village",
   "destination": "Destination: {{name}}",
   "change": "Starting point: {{name}}. Change",
   "myLocation": "My location",
   "useMyLocation": "Use my location",
   "locating": "Finding you…",
   "notChosen": "Not chosen",
   "denied": "Location is not allowed",
   "unavailable": "Your location was not found",
   "typeInstead": "Type the town or village that you start from.",
   "noMatch": "No place by that name",
   "noMatchHint": "Check the spelling, or try the nearest town or village."
  },
  "trip": {
   "driveToPlace": "{{distance}} by car · arrive at {{time}}",
   "driveToRoadEnd": "{{distance}} by car · park at {{time}}",
   "noDrive": "No need to drive",
   "noWalk": "The road goes all the way",
   "walk": "then {{distance}} on foot, in a straight line",
   "walkDetail": "About {{duration}} {{toward}} · there at {{time}}",
   "water": "Water lies between the road and the place",
   "waterDetail": "It is {{distance}} {{toward}}. You may need a boat.",
   "remoteOrigin": "The drive begins on the nearest road, {{distance}} from your starting point."
  },
  "roadEnd": {
   "access_point": "Leave the car at the access point",
   "parking": "Leave the car in the car park",
   "nearest_road": "Leave the car without blocking the road"
  },
  "maneuver": {
   "depart": "Head {{toward}}",
   "continue": "Continue straight on",
   "slight_left": "Bear left",
   "slight_right": "Bear right",
   "turn_left": "Turn left",
   "turn_right": "Turn right",
   "sharp_left": "Turn sharp left",
   "sharp_right": "Turn sharp right",
   "keep_left": "Keep left at the fork",
   "keep_right": "Keep right at the fork",
   "ramp_left": "Take the slip road on the left",
   "ramp_right": "Take the slip road on the right",
   "merge": "Join the motorway",
   "roundabout": "Enter the roundabout",
   "board_ferry": "Take the ferry, and check its timetable",
   "leave_ferry": "Drive off the ferry"
  },
  "roundaboutExit": "At the roundabout, take exit {{exitNumber}}",
  "numberedRoad": "Road {{roadNumber}}",
  "unnamedRoad": {
   "motorway": "Motorway",
   "main_road": "Main road",
   "regional_road": "Regional road",
   "connecting_road": "Country road",
   "ferry": "Ferry",
   "ramp": "Slip road",
   "local_road": "Unnamed road",
   "forest_road": "Forest road",
   "service_road": "Access road"
  },
  "straightLine": {
   "toward": "In a straight line {{toward}}",
   "followArrow": "Bearing {{degrees}}°. Hold the phone flat.",
   "northUp": "Bearing {{degrees}}°. North is up."
  },
  "offline": {
   "message": "Driving directions appear when you are back online.",
   "needsLocation": "With your location, a compass points to the place even offline."
  },
  "handOff": {
   "open": "Open in navigation app",
   "failed": "No navigation app could be opened.",
   "copy": "Copy coordinates"
  },
  "errors": {
   "invalid_coordinates": "That starting point is not on the map. Choose another.",
   "origin_far_from_road": "We know no road near your starting point. Choose another.",
   "destination_far_from_road": "We know no road near this place.",
   "no_road_graph": "The road map is not available right now."
  }
 },
 "fi": {
  "title": "Ajo-ohjeet",
  "steps": "Ajo-ohjeet",
  "showWholeTrip": "Näytä koko matka",
  "failed": "Ajo-ohjeita ei saatu",
  "roadCredit": "Tiet © OpenStreetMapin tekijät. Metsätie voi olla puomitettu tai auraamaton, joten noudata opasteita.",
  "sampleRoads": "Esimerkkiaineisto: nämä tiet ovat keksittyjä.",
  "origin": {
   "title": "Mistä lähdet?",
   "label": "Lähtöpaikka",
   "placeholder": "Kunta tai kylä",
   "destination": "Määränpää: {{name}}",
   "change": "Lähtöpaikka: {{name}}. Vaihda",
   "myLocation": "Oma sijainti",
   "useMyLocation": "Käytä omaa sijaintia",
   "locating": "Paikannetaan…",
   "notChosen": "Ei valittu",
   "denied": "Sijaintia ei ole sallittu",
   "unavailable": "Sijaintiasi ei löytynyt",
   "typeInstead": "Kirjoita kunta tai kylä, josta lähdet.",
   "noMatch": "Paikkaa ei löytynyt",
   "noMatchHint": "Tarkista kirjoitusasu tai kokeile lähintä kuntaa tai kylää."
  },
  "trip": {
   "driveToPlace": "{{distance}} autolla · perillä klo {{time}}",
   "driveToRoadEnd": "{{distance}} autolla · parkissa klo {{time}}",
   "noDrive": "Ei ajettavaa",
   "noWalk": "Tie vie perille asti",
   "walk": "sitten {{distance}} kävellen, linnuntietä",
   "walkDetail": "Noin {{duration}} {{toward}} · perillä klo {{time}}",
   "water": "Tien ja kohteen välissä on vettä",
   "waterDetail": "Matkaa on {{distance}} {{toward}}. Saatat tarvita veneen.",
   "remoteOrigin": "Ajo alkaa lähimmältä tieltä, {{distance}} lähtöpaikastasi."
  },
  "roadEnd": {
   "access_point": "Jätä auto saapumispaikalle",
   "parking": "Jätä auto pysäköintialueelle",
   "nearest_road": "Jätä auto niin, ettei se tuki tietä"
  },
  "maneuver": {
   "depart": "Lähde {{toward}}",
   "continue": "Jatka suoraan",
   "slight_left": "Käänny loivasti vasemmalle",
   "slight_right": "Käänny loivasti oikealle",
   "turn_left": "Käänny vasemmalle",
   "turn_right": "Käänny oikealle",
   "sharp_left": "Käänny jyrkästi vasemmalle",
   "sharp_right": "Käänny jyrkästi oikealle",
   "keep_left": "Pysy haarassa vasemmalla",
   "keep_right": "Pysy haarassa oikealla",
   "ramp_left": "Aja rampille vasemmalle",
   "ramp_right": "Aja rampille oikealle",
   "merge": "Liity moottoritielle",
   "roundabout": "Aja liikenneympyrään",
   "board_ferry": "Aja lautalle ja tarkista aikataulu",
   "leave_ferry": "Aja pois lautalta"
  },
  "roundaboutExit": "Poistu liikenneympyrän {{exitNumber}}. liittymästä",
  "numberedRoad": "Tie {{roadNumber}}",
  "unnamedRoad": {
   "motorway": "Moottoritie",
   "main_road": "Päätie",
   "regional_road": "Seututie",
   "connecting_road": "Maantie",
   "ferry": "Lautta",
   "ramp": "Ramppi",
   "local_road": "Nimetön tie",
   "forest_road": "Metsätie",
   "service_road": "Pihatie"
  },
  "straightLine": {
   "toward": "Linnuntietä {{toward}}",
   "followArrow": "Suunta {{degrees}}°. Pidä puhelin vaakatasossa.",
   "northUp": "Suunta {{degrees}}°. Pohjoinen on ylhäällä."
  },
  "offline": {
   "message": "Ajo-ohjeet tulevat näkyviin, kun yhteys palaa.",
   "needsLocation": "Sijaintisi avulla kompassi näyttää suunnan kohteeseen myös ilman verkkoa."
  },
  "handOff": {
   "open": "Avaa navigaattorissa",
   "failed": "Navigaattoria ei voitu avata.",
   "copy": "Kopioi koordinaatit"
  },
  "errors": {
   "invalid_coordinates": "Lähtöpaikka ei ole kartalla. Valitse toinen.",
   "origin_far_from_road": "Lähtöpaikan lähellä ei ole tuntemaamme tietä. Valitse toinen lähtöpaikka.",
   "destination_far_from_road": "Kohteen lähellä ei ole tuntemaamme tietä.",
   "no_road_graph": "Tiekartta ei ole juuri nyt käytettävissä."
  }
 },
 "sv": {
  "title": "Vägbeskrivning",
  "steps": "Vägbeskrivning",
  "showWholeTrip": "Visa hela resan",
  "failed": "Ingen vägbeskrivning",
  "roadCredit": "Vägar © OpenStreetMaps bidragsgivare. Skogsvägar kan ha bom eller vara oplogade, så följ skyltarna.",
  "sampleRoads": "Exempeldata: de här vägarna är påhittade.",
  "origin": {
   "title": "Var startar du?",
   "label": "Startpunkt",
   "placeholder": "Ort eller by",
   "destination": "Mål: {{name}}",
   "change": "Startpunkt: {{name}}. Byt",
   "myLocation": "Min position",
   "useMyLocation": "Använd min position",
   "locating": "Söker position…",
   "notChosen": "Inte vald",
   "denied": "Platsåtkomst saknas",
   "unavailable": "Din position hittades inte",
   "typeInstead": "Skriv orten eller byn som du startar från.",
   "noMatch": "Ingen plats med det namnet",
   "noMatchHint": "Kontrollera stavningen eller pröva närmaste ort eller by."
  },
  "trip": {
   "driveToPlace": "{{distance}} med bil · framme kl. {{time}}",
   "driveToRoadEnd": "{{distance}} med bil · parkerar kl. {{time}}",
   "noDrive": "Du behöver inte köra",
   "noWalk": "Vägen går ända fram",
   "walk": "sedan {{distance}} till fots, fågelvägen",
   "walkDetail": "Cirka {{duration}} {{toward}} · framme kl. {{time}}",
   "water": "Det är vatten mellan vägen och platsen",
   "waterDetail": "Den ligger {{distance}} {{toward}}. Du kan behöva båt.",
   "remoteOrigin": "Körningen börjar på närmaste väg, {{distance}} från din startpunkt."
  },
  "roadEnd": {
   "access_point": "Lämna bilen vid infarten",
   "parking": "Lämna bilen på parkeringen",
   "nearest_road": "Lämna bilen utan att blockera vägen"
  },
  "maneuver": {
   "depart": "Kör {{toward}}",
   "continue": "Fortsätt rakt fram",
   "slight_left": "Sväng svagt till vänster",
   "slight_right": "Sväng svagt till höger",
   "turn_left": "Sväng till vänster",
   "turn_right": "Sväng till höger",
   "sharp_left": "Sväng skarpt till vänster",
   "sharp_right": "Sväng skarpt till höger",
   "keep_left": "Håll till vänster i vägskälet",
   "keep_right": "Håll till höger i vägskälet",
   "ramp_left": "Ta rampen till vänster",
   "ramp_right": "Ta rampen till höger",
   "merge": "Kör in på motorvägen",
   "roundabout": "Kör in i rondellen",
   "board_ferry": "Ta färjan och kontrollera tidtabellen",
   "leave_ferry": "Kör av färjan"
  },
  "roundaboutExit": "Ta avfart {{exitNumber}} i rondellen",
  "numberedRoad": "Väg {{roadNumber}}",
  "unnamedRoad": {
   "motorway": "Motorväg",
   "main_road": "Huvudväg",
   "regional_road": "Regional väg",
   "connecting_road": "Landsväg",
   "ferry": "Färja",
   "ramp": "Ramp",
   "local_road": "Namnlös väg",
   "forest_road": "Skogsväg",
   "service_road": "Infartsväg"
  },
  "straightLine": {
   "toward": "Fågelvägen {{toward}}",
   "followArrow": "Riktning {{degrees}}°. Håll telefonen vågrätt.",
   "northUp": "Riktning {{degrees}}°. Norr är uppåt."
  },
  "offline": {
   "message": "Vägbeskrivningen visas när du är uppkopplad igen.",
   "needsLocation": "Med din position visar en kompass riktningen även utan nät."
  },
  "handOff": {
   "open": "Öppna i navigeringsapp",
   "failed": "Ingen navigeringsapp kunde öppnas.",
   "copy": "Kopiera koordinater"
  },
  "errors": {
   "invalid_coordinates": "Startpunkten finns inte på kartan. Välj en annan.",
   "origin_far_from_road": "Vi känner inte till någon väg nära startpunkten. Välj en annan.",
   "destination_far_from_road": "Vi känner inte till någon väg nära platsen.",
   "no_road_graph": "Vägkartan är inte tillgänglig just nu."
  }
 }
});
