import { defineMessages } from '../defineMessages';

export const route = defineMessages({
    en: {
        topology: {
            line: 'Point to point',
            loop: 'Loop',
            sections: 'In sections',
            network: 'Trail network',
        },
        length: 'Length',
        totalLength: 'Total length',
        ascent: 'Ascent',
        descent: 'Descent',
        noElevation: 'No elevation data for this route',
        profileLabel: 'Elevation profile, from {{lowest}} to {{highest}}',
        networkMessage:
            'The trails branch, so you choose your own way. The figures cover every branch.',
        sectionsMessage:
            'The route is mapped in {{count}} separate sections. The gaps between them are not counted.',
        branchesMessage: 'Side trails are the thin lines on the map. The figures leave them out.',
        closedMessage: 'Check with the maintainer before you set out.',
        lit: {
            yes: 'Lit',
            partly: 'Lit for {{length}}',
            no: 'Not lit',
            unknown: 'Lighting not known',
        },
        alongRoute: 'Along the route',
        noPlaces:
            'No shelters, saunas, campfire sites or parking are known within 200 m of this route.',
        showAllPlaces: 'Show all {{count}}',
        offRoute: '{{distance}} off the route',
        about: 'About the route',
        exportGpx: 'Export as GPX',
        exportGpxHint: 'For a sports watch or a GPS unit',
        exportFailed: 'The file could not be exported.',
    },
    fi: {
        topology: {
            line: 'Janareitti',
            loop: 'Rengasreitti',
            sections: 'Useassa osassa',
            network: 'Reittiverkosto',
        },
        length: 'Pituus',
        totalLength: 'Yhteensä',
        ascent: 'Nousua',
        descent: 'Laskua',
        noElevation: 'Tästä reitistä ei ole korkeustietoja',
        profileLabel: 'Korkeusprofiili, alin kohta {{lowest}}, ylin {{highest}}',
        networkMessage:
            'Reitti haarautuu, joten valitset kulkusi itse. Luvuissa ovat mukana kaikki haarat.',
        sectionsMessage:
            'Reitti on kartoitettu {{count}} erillisenä osana. Osien välejä ei lasketa pituuteen.',
        branchesMessage: 'Pistopolut näkyvät kartalla ohuina viivoina. Ne eivät sisälly lukuihin.',
        closedMessage: 'Tarkista tilanne ylläpitäjältä ennen lähtöä.',
        lit: {
            yes: 'Valaistu',
            partly: 'Valaistua {{length}}',
            no: 'Ei valaistu',
            unknown: 'Valaistuksesta ei tietoa',
        },
        alongRoute: 'Reitin varrella',
        noPlaces:
            'Tiedossa ei ole suojia, saunoja, tulipaikkoja tai pysäköintiä 200 metrin säteellä reitistä.',
        showAllPlaces: 'Näytä kaikki {{count}}',
        offRoute: '{{distance}} sivussa reitiltä',
        about: 'Tietoa reitistä',
        exportGpx: 'Vie GPX-tiedostona',
        exportGpxHint: 'Urheilukelloon tai GPS-laitteeseen',
        exportFailed: 'Tiedoston vienti ei onnistunut.',
    },
    sv: {
        topology: {
            line: 'Enkel sträcka',
            loop: 'Rundslinga',
            sections: 'I flera delar',
            network: 'Lednätverk',
        },
        length: 'Längd',
        totalLength: 'Total längd',
        ascent: 'Uppför',
        descent: 'Nedför',
        noElevation: 'Det finns inga höjddata för den här leden',
        profileLabel: 'Höjdprofil, från {{lowest}} till {{highest}}',
        networkMessage:
            'Lederna förgrenar sig, så du väljer din egen väg. Siffrorna gäller alla grenar.',
        sectionsMessage:
            'Leden är kartlagd i {{count}} separata delar. Luckorna mellan dem räknas inte.',
        branchesMessage: 'Avstickare är de tunna linjerna på kartan. De ingår inte i siffrorna.',
        closedMessage: 'Kontrollera läget med den som sköter leden innan du ger dig av.',
        lit: {
            yes: 'Belyst',
            partly: '{{length}} är belyst',
            no: 'Inte belyst',
            unknown: 'Ingen uppgift om belysning',
        },
        alongRoute: 'Längs leden',
        noPlaces: 'Inga kända skydd, bastur, eldplatser eller parkeringar inom 200 m från leden.',
        showAllPlaces: 'Visa alla {{count}}',
        offRoute: '{{distance}} från leden',
        about: 'Om leden',
        exportGpx: 'Exportera som GPX',
        exportGpxHint: 'Till en sportklocka eller GPS-enhet',
        exportFailed: 'Filen kunde inte exporteras.',
    },
});
