import { defineMessages } from '../defineMessages';

export const offline = defineMessages({
    en: {
        title: 'Offline areas',
        summary: '{{areaCount}} of {{maxCount}} areas · {{size}} on this phone',
        addArea: 'Add area',
        empty: {
            title: 'Take the map with you',
            message:
                'Download an area at home. Its map, places and routes then work without a network.',
        },
        placeCount_one: '{{count}}\u00A0place',
        placeCount_other: '{{count}}\u00A0places',
        routeCount_one: '{{count}}\u00A0route',
        routeCount_other: '{{count}}\u00A0routes',
        approximateSize: 'About {{size}}',
        partialSize: '{{done}} of about {{total}}',
        status: {
            queued: 'Waiting to download',
            waitingForNetwork: 'Waiting for a connection',
            downloading: 'Downloading {{percent}}%',
            updating: 'Updating {{percent}}%',
            ready: 'Ready · downloaded {{date}}',
            stale: 'Usable · update available',
            not_on_phone: 'Not on this phone',
            stillUsable: 'The earlier download still works',
        },
        failure: {
            network: 'Connection lost',
            stalled: 'The download stopped moving',
            disk_full: 'Phone storage is full',
            metered: 'Paused on mobile data',
            paused: 'Paused',
            pack_missing: 'The map is gone from this phone',
            signed_out: 'Sign in to continue',
            unknown: 'Download failed',
        },
        action: {
            download: 'Download',
            resume: 'Resume',
            update: 'Update',
            pause: 'Pause',
            rename: 'Rename',
            menu: 'Options for {{name}}',
        },
        deletion: {
            title: 'Delete {{name}}?',
            message:
                'It is removed from your account and from every phone that has it. Your other areas stay whole.',
        },
        metered: {
            title: 'Download on mobile data?',
            message: 'This uses about {{size}} of your mobile data.',
            cancel: 'Not now',
        },
        limit: {
            area_count: {
                title: 'You have {{maxCount}} areas',
                message:
                    'That is the limit. Delete an area you no longer need, then add the new one.',
            },
            no_network: {
                title: 'No connection',
                message: 'Connect to a network to download an area.',
            },
            outside_finland: {
                title: 'Outside Finland',
                message: 'Move the frame so that all of it is over Finland.',
            },
            area_too_large: {
                title: 'Too large',
                message: 'An area can be up to 2 GB. Zoom in or make the frame smaller.',
            },
            pack_budget: {
                title: 'Too much map for one phone',
                message:
                    'A phone holds about 150 × 150 km of map in all. Choose a smaller area or delete another.',
            },
            disk_space: {
                title: 'Not enough storage',
                message:
                    'This phone has {{freeSize}} free. Free up space or choose a smaller area.',
            },
        },
        selection: {
            hint: 'Drag the map or a corner',
            drawHint: 'Drag to draw the area',
            draw: 'Draw a new area',
            stopDrawing: 'Stop drawing',
            corner: {
                topLeft: 'Top left corner',
                topRight: 'Top right corner',
                bottomLeft: 'Bottom left corner',
                bottomRight: 'Bottom right corner',
            },
            size: 'Approx. size',
            places: 'Places',
            routes: 'Routes',
            continue: 'Continue',
            defaultName: 'My area',
            confirmTitle: 'Download this area',
            confirmMessage:
                'About {{size}} to download. Keep Tuvalle open until the area is ready.',
            sharedMessage: 'Your other areas already hold this map, so the download is small.',
        },
        name: { label: 'Name', required: 'Give the area a name.' },
        route: {
            download: 'Download for offline use',
            downloadHint: 'The map and places around this route',
            available: 'Available offline',
        },
        notDownloaded: 'Not downloaded',
        goToArea: 'Not downloaded · show area',
        chooseArea: 'Your offline areas',
        readyToast: '{{name}} is ready for offline use',
        errors: {
            not_downloaded: 'Not downloaded. Only your offline areas work without a network.',
            area_limit_reached: 'You already have 10 areas. Delete one, then try again.',
            area_too_large: 'This area is too large. Make it smaller.',
            outside_finland: 'The area must be inside Finland.',
        },
    },
    fi: {
        title: 'Offline-alueet',
        summary: '{{areaCount}}/{{maxCount}} aluetta · {{size}} tässä puhelimessa',
        addArea: 'Lisää alue',
        empty: {
            title: 'Ota kartta mukaan',
            message:
                'Lataa alue kotona. Sen kartta, kohteet ja reitit toimivat sitten ilman verkkoa.',
        },
        placeCount_one: '{{count}}\u00A0kohde',
        placeCount_other: '{{count}}\u00A0kohdetta',
        routeCount_one: '{{count}}\u00A0reitti',
        routeCount_other: '{{count}}\u00A0reittiä',
        approximateSize: 'Noin {{size}}',
        partialSize: '{{done}} / noin {{total}}',
        status: {
            queued: 'Odottaa latausta',
            waitingForNetwork: 'Odottaa yhteyttä',
            downloading: 'Ladataan {{percent}} %',
            updating: 'Päivitetään {{percent}} %',
            ready: 'Valmis · ladattu {{date}}',
            stale: 'Toimii · päivitys saatavilla',
            not_on_phone: 'Ei tässä puhelimessa',
            stillUsable: 'Aiempi lataus toimii yhä',
        },
        failure: {
            network: 'Yhteys katkesi',
            stalled: 'Lataus ei etene',
            disk_full: 'Puhelimen tila on täynnä',
            metered: 'Keskeytetty mobiiliverkossa',
            paused: 'Keskeytetty',
            pack_missing: 'Kartta on kadonnut puhelimesta',
            signed_out: 'Jatka kirjautumalla',
            unknown: 'Lataus epäonnistui',
        },
        action: {
            download: 'Lataa',
            resume: 'Jatka',
            update: 'Päivitä',
            pause: 'Keskeytä',
            rename: 'Nimeä uudelleen',
            menu: 'Toiminnot: {{name}}',
        },
        deletion: {
            title: 'Poistetaanko {{name}}?',
            message:
                'Alue poistuu tililtäsi ja kaikista puhelimistasi. Muut alueesi säilyvät ehjinä.',
        },
        metered: {
            title: 'Ladataanko mobiiliverkossa?',
            message: 'Lataus käyttää mobiilidataa noin {{size}}.',
            cancel: 'Ei nyt',
        },
        limit: {
            area_count: {
                title: 'Sinulla on {{maxCount}} aluetta',
                message: 'Se on enimmäismäärä. Poista tarpeeton alue ja lisää sitten uusi.',
            },
            no_network: {
                title: 'Ei yhteyttä',
                message: 'Alueen lataaminen vaatii verkkoyhteyden.',
            },
            outside_finland: {
                title: 'Suomen ulkopuolella',
                message: 'Siirrä rajaus kokonaan Suomen päälle.',
            },
            area_too_large: {
                title: 'Liian suuri',
                message: 'Alue voi olla enintään 2 Gt. Lähennä karttaa tai pienennä rajausta.',
            },
            pack_budget: {
                title: 'Liikaa karttaa yhteen puhelimeen',
                message:
                    'Puhelimeen mahtuu karttaa yhteensä noin 150 × 150 km. Valitse pienempi alue tai poista jokin muu.',
            },
            disk_space: {
                title: 'Tila ei riitä',
                message:
                    'Puhelimessa on vapaana {{freeSize}}. Vapauta tilaa tai valitse pienempi alue.',
            },
        },
        selection: {
            hint: 'Vedä karttaa tai kulmaa',
            drawHint: 'Piirrä alue vetämällä',
            draw: 'Piirrä uusi alue',
            stopDrawing: 'Lopeta piirtäminen',
            corner: {
                topLeft: 'Vasen yläkulma',
                topRight: 'Oikea yläkulma',
                bottomLeft: 'Vasen alakulma',
                bottomRight: 'Oikea alakulma',
            },
            size: 'Koko noin',
            places: 'Kohteita',
            routes: 'Reittejä',
            continue: 'Jatka',
            defaultName: 'Oma alue',
            confirmTitle: 'Lataa tämä alue',
            confirmMessage:
                'Ladattavaa on noin {{size}}. Pidä Tuvalle auki, kunnes alue on valmis.',
            sharedMessage: 'Tämä kartta on jo muissa alueissasi, joten lataus on pieni.',
        },
        name: { label: 'Nimi', required: 'Anna alueelle nimi.' },
        route: {
            download: 'Lataa offline-käyttöön',
            downloadHint: 'Kartta ja kohteet reitin ympäriltä',
            available: 'Toimii ilman verkkoa',
        },
        notDownloaded: 'Ei ladattu',
        goToArea: 'Ei ladattu · näytä alue',
        chooseArea: 'Offline-alueesi',
        readyToast: '{{name}} toimii nyt ilman verkkoa',
        errors: {
            not_downloaded: 'Ei ladattu. Ilman verkkoa toimivat vain offline-alueesi.',
            area_limit_reached: 'Sinulla on jo 10 aluetta. Poista yksi ja yritä uudelleen.',
            area_too_large: 'Alue on liian suuri. Pienennä sitä.',
            outside_finland: 'Alueen on oltava Suomessa.',
        },
    },
    sv: {
        title: 'Offlineområden',
        summary: '{{areaCount}} av {{maxCount}} områden · {{size}} i telefonen',
        addArea: 'Lägg till område',
        empty: {
            title: 'Ta kartan med dig',
            message:
                'Ladda ner ett område hemma. Kartan, platserna och lederna fungerar sedan utan nät.',
        },
        placeCount_one: '{{count}}\u00A0plats',
        placeCount_other: '{{count}}\u00A0platser',
        routeCount_one: '{{count}}\u00A0led',
        routeCount_other: '{{count}}\u00A0leder',
        approximateSize: 'Cirka {{size}}',
        partialSize: '{{done}} av cirka {{total}}',
        status: {
            queued: 'Väntar på nedladdning',
            waitingForNetwork: 'Väntar på anslutning',
            downloading: 'Laddar ner {{percent}} %',
            updating: 'Uppdaterar {{percent}} %',
            ready: 'Klart · {{date}}',
            stale: 'Fungerar · uppdatering finns',
            not_on_phone: 'Inte i denna telefon',
            stillUsable: 'Den tidigare nedladdningen fungerar',
        },
        failure: {
            network: 'Anslutningen bröts',
            stalled: 'Nedladdningen har stannat',
            disk_full: 'Telefonens lagring är full',
            metered: 'Pausad på mobildata',
            paused: 'Pausad',
            pack_missing: 'Kartan saknas i telefonen',
            signed_out: 'Logga in för att fortsätta',
            unknown: 'Nedladdningen misslyckades',
        },
        action: {
            download: 'Ladda ner',
            resume: 'Fortsätt',
            update: 'Uppdatera',
            pause: 'Pausa',
            rename: 'Byt namn',
            menu: 'Alternativ för {{name}}',
        },
        deletion: {
            title: 'Ta bort {{name}}?',
            message:
                'Området tas bort från ditt konto och alla dina telefoner. Dina andra områden påverkas inte.',
        },
        metered: {
            title: 'Ladda ner med mobildata?',
            message: 'Det här använder cirka {{size}} mobildata.',
            cancel: 'Inte nu',
        },
        limit: {
            area_count: {
                title: 'Du har {{maxCount}} områden',
                message:
                    'Fler går inte att ha. Ta bort ett du inte behöver och lägg sedan till det nya.',
            },
            no_network: {
                title: 'Ingen anslutning',
                message: 'Anslut till ett nätverk för att ladda ner ett område.',
            },
            outside_finland: {
                title: 'Utanför Finland',
                message: 'Flytta ramen så att den helt ligger över Finland.',
            },
            area_too_large: {
                title: 'För stort',
                message: 'Ett område får vara högst 2 GB. Zooma in eller gör ramen mindre.',
            },
            pack_budget: {
                title: 'För mycket karta för en telefon',
                message:
                    'En telefon rymmer sammanlagt cirka 150 × 150 km karta. Välj ett mindre område eller ta bort ett annat.',
            },
            disk_space: {
                title: 'Lagringen räcker inte',
                message:
                    'Telefonen har {{freeSize}} ledigt. Frigör utrymme eller välj ett mindre område.',
            },
        },
        selection: {
            hint: 'Dra karta eller hörn',
            drawHint: 'Dra för att rita området',
            draw: 'Rita ett nytt område',
            stopDrawing: 'Sluta rita',
            corner: {
                topLeft: 'Övre vänstra hörnet',
                topRight: 'Övre högra hörnet',
                bottomLeft: 'Nedre vänstra hörnet',
                bottomRight: 'Nedre högra hörnet',
            },
            size: 'Storlek ca',
            places: 'Platser',
            routes: 'Leder',
            continue: 'Fortsätt',
            defaultName: 'Mitt område',
            confirmTitle: 'Ladda ner området',
            confirmMessage:
                'Cirka {{size}} att ladda ner. Håll Tuvalle öppen tills området är klart.',
            sharedMessage: 'Kartan finns redan i dina andra områden, så nedladdningen är liten.',
        },
        name: { label: 'Namn', required: 'Ge området ett namn.' },
        route: {
            download: 'Ladda ner för offlinebruk',
            downloadHint: 'Kartan och platserna kring leden',
            available: 'Fungerar utan nät',
        },
        notDownloaded: 'Inte nedladdat',
        goToArea: 'Inte nedladdat · visa område',
        chooseArea: 'Dina offlineområden',
        readyToast: '{{name}} fungerar nu utan nät',
        errors: {
            not_downloaded: 'Inte nedladdat. Utan nät fungerar bara dina offlineområden.',
            area_limit_reached: 'Du har redan 10 områden. Ta bort ett och försök igen.',
            area_too_large: 'Området är för stort. Gör det mindre.',
            outside_finland: 'Området måste ligga i Finland.',
        },
    },
});
