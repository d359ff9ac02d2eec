import { defineMessages } from '../defineMessages';

export const account = defineMessages({
    en: {
        signIn: 'Sign in',
        reasons: {
            account: {
                title: 'Get more out of your trips',
                message:
                    'A free account adds offline maps, lists, location sharing, reviews and photos.',
            },
            lists: {
                title: 'Keep your favourite places',
                message:
                    'Sign in to save places and routes to lists that you can read offline too.',
            },
            review: {
                title: 'Tell others what it is like',
                message: 'Sign in to write a review. You can edit or delete it later.',
            },
            photo: {
                title: 'Show others what it is like',
                message: 'Sign in to add photos. You can delete them later.',
            },
            offline: {
                title: 'Take the map with you',
                message: 'Sign in to download areas that work without a network.',
            },
            sharing: {
                title: 'Let someone know where you are',
                message: 'Sign in to share your location by a link, for as long as you choose.',
            },
            expired: {
                title: 'Please sign in again',
                message:
                    'Your downloads, lists and anything waiting to be sent are safe on this phone.',
            },
        },
        email: {
            label: 'E-mail address',
            hint: 'We send you a six-digit code. No password needed.',
            privacy:
                'New here? Signing in creates your free account. Other users never see your address.',
            invalid: 'Check the address. It should look like name@example.com.',
            offline: 'You are offline. Signing in needs a connection.',
            send: 'Send code',
        },
        code: {
            title: 'Check your e-mail',
            message: 'We sent a code to {{email}}.',
            label: 'Six-digit code',
            hint: 'Valid for 10 minutes. Look in your spam folder too.',
            incomplete: 'Enter all six digits.',
            confirm: 'Continue',
            resend: 'Send a new code',
            resendIn: 'New code in {{seconds}} s',
            resent: 'A new code is on its way',
            changeEmail: 'Use another address',
        },
        profile: {
            addName: 'Add your name',
            editName: 'Change name',
            nameLabel: 'Display name',
            nameHint: 'Shown with your reviews and photos. Leave it empty to appear as “Hiker”.',
            memberSince: 'Joined {{date}}',
        },
        language: 'Language',
        appearance: { title: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
        shareLocation: 'Share my location',
        reportMissing: 'Report a missing place',
        signOut: {
            action: 'Sign out',
            title: 'Sign out?',
            message: 'Your lists and downloads will be here when you sign in again.',
            waiting:
                'Something you added has not been sent yet. It stays on this phone and is sent when you sign in again.',
        },
        deletion: {
            action: 'Delete account',
            title: 'Delete your account?',
            message:
                'Your lists, reviews, photos and offline areas are deleted, and location sharing ends at once. This cannot be undone.',
            confirm: 'Delete for good',
            done: 'Your account has been deleted',
        },
        credits: {
            title: 'Data and credits',
            gaps: {
                title: 'Some huts may be missing',
                message:
                    'Huts and lean-tos inside national parks may be missing from the map. Check the park’s own information at luontoon.fi before you rely on one.',
            },
            records: 'Places and routes',
            retrieved: 'Retrieved {{date}}',
            notLoaded: 'The sources are listed once the map has loaded.',
            providers: {
                lipas: 'Sports facilities: Lipas.fi, Finnish Supervisory Agency, CC BY 4.0',
                sample: 'Sample data. These places do not exist.',
                openstreetmap: 'Roads: © OpenStreetMap contributors, ODbL',
            },
            baseMap: 'Map and place names',
            mapbox: {
                title: '© Mapbox',
                subtitle: 'Base map',
            },
            openStreetMap: {
                title: '© OpenStreetMap contributors',
                subtitle: 'Map data, ODbL',
            },
            placeNames: {
                title: 'Statistics Finland and GeoNames',
                subtitle: 'Municipalities and regions, CC BY 4.0',
            },
        },
        errors: {
            unauthorized: 'Please sign in again.',
            code_wrong: 'That is not the right code. Check the newest e-mail.',
            code_expired: 'This code no longer works. Ask for a new one.',
            mail_failed: 'We could not send the e-mail. Check the address and try again.',
        },
    },
    fi: {
        signIn: 'Kirjaudu',
        reasons: {
            account: {
                title: 'Enemmän irti retkistäsi',
                message:
                    'Maksuttomalla tilillä saat offline-kartat, listat, sijainnin jaon, arvostelut ja kuvat.',
            },
            lists: {
                title: 'Suosikkipaikat talteen',
                message:
                    'Kirjaudu, niin voit tallentaa kohteita ja reittejä listoille, jotka näkyvät myös ilman verkkoa.',
            },
            review: {
                title: 'Kerro muille kokemuksesi',
                message:
                    'Kirjaudu, niin voit kirjoittaa arvostelun. Voit muokata sitä tai poistaa sen myöhemmin.',
            },
            photo: {
                title: 'Näytä, millaista täällä on',
                message: 'Kirjaudu, niin voit lisätä kuvia. Voit poistaa ne myöhemmin.',
            },
            offline: {
                title: 'Ota kartta mukaan',
                message: 'Kirjaudu, niin voit ladata alueita, jotka toimivat ilman verkkoa.',
            },
            sharing: {
                title: 'Kerro läheisille, missä kuljet',
                message: 'Kirjaudu, niin voit jakaa sijaintisi linkillä valitsemaksesi ajaksi.',
            },
            expired: {
                title: 'Kirjaudu uudelleen',
                message:
                    'Latauksesi, listasi ja kaikki lähetystä odottava ovat tallessa tässä puhelimessa.',
            },
        },
        email: {
            label: 'Sähköpostiosoite',
            hint: 'Lähetämme kuusinumeroisen koodin. Salasanaa ei tarvita.',
            privacy:
                'Uusi käyttäjä? Kirjautuminen luo maksuttoman tilin. Osoitteesi ei näy muille käyttäjille.',
            invalid: 'Tarkista osoite. Sen pitää olla muotoa nimi@example.com.',
            offline: 'Ei verkkoyhteyttä. Kirjautuminen vaatii yhteyden.',
            send: 'Lähetä koodi',
        },
        code: {
            title: 'Katso sähköpostisi',
            message: 'Lähetimme koodin osoitteeseen {{email}}.',
            label: 'Kuusinumeroinen koodi',
            hint: 'Voimassa 10 minuuttia. Katso myös roskapostista.',
            incomplete: 'Kirjoita kaikki kuusi numeroa.',
            confirm: 'Jatka',
            resend: 'Lähetä uusi koodi',
            resendIn: 'Uusi koodi {{seconds}} s kuluttua',
            resent: 'Uusi koodi on matkalla',
            changeEmail: 'Käytä toista osoitetta',
        },
        profile: {
            addName: 'Lisää nimesi',
            editName: 'Vaihda nimi',
            nameLabel: 'Näyttönimi',
            nameHint:
                'Näkyy arvosteluissasi ja kuvissasi. Jos jätät sen tyhjäksi, nimenä on ”Retkeilijä”.',
            memberSince: 'Liittynyt {{date}}',
        },
        language: 'Kieli',
        appearance: { title: 'Ulkoasu', system: 'Automaattinen', light: 'Vaalea', dark: 'Tumma' },
        shareLocation: 'Jaa sijaintini',
        reportMissing: 'Ilmoita puuttuvasta kohteesta',
        signOut: {
            action: 'Kirjaudu ulos',
            title: 'Kirjaudutaanko ulos?',
            message: 'Listasi ja latauksesi odottavat täällä, kun kirjaudut uudelleen.',
            waiting:
                'Kaikkea lisäämääsi ei ole vielä lähetetty. Se säilyy puhelimessa ja lähtee, kun kirjaudut uudelleen.',
        },
        deletion: {
            action: 'Poista tili',
            title: 'Poistetaanko tilisi?',
            message:
                'Listasi, arvostelusi, kuvasi ja offline-alueesi poistetaan, ja sijainnin jako päättyy heti. Poistoa ei voi perua.',
            confirm: 'Poista pysyvästi',
            done: 'Tilisi on poistettu',
        },
        credits: {
            title: 'Aineistot ja lähteet',
            gaps: {
                title: 'Tupia voi puuttua',
                message:
                    'Kansallispuistojen tupia ja laavuja voi puuttua kartalta. Tarkista puiston omat tiedot osoitteesta luontoon.fi ennen retkeä.',
            },
            records: 'Kohteet ja reitit',
            retrieved: 'Haettu {{date}}',
            notLoaded: 'Lähteet näkyvät, kun kartta on latautunut.',
            providers: {
                lipas: 'Liikuntapaikat: Lipas.fi, Lupa- ja valvontavirasto, CC BY 4.0',
                sample: 'Esimerkkiaineisto. Kohteet eivät ole todellisia.',
                openstreetmap: 'Tiet: © OpenStreetMapin tekijät, ODbL',
            },
            baseMap: 'Kartta ja paikannimet',
            mapbox: {
                title: '© Mapbox',
                subtitle: 'Taustakartta',
            },
            openStreetMap: {
                title: '© OpenStreetMapin tekijät',
                subtitle: 'Kartta-aineisto, ODbL',
            },
            placeNames: {
                title: 'Tilastokeskus ja GeoNames',
                subtitle: 'Kunnat ja maakunnat, CC BY 4.0',
            },
        },
        errors: {
            unauthorized: 'Kirjaudu uudelleen.',
            code_wrong: 'Koodi ei täsmää. Tarkista uusin viesti.',
            code_expired: 'Tämä koodi ei enää kelpaa. Pyydä uusi.',
            mail_failed: 'Viestiä ei voitu lähettää. Tarkista osoite ja yritä uudelleen.',
        },
    },
    sv: {
        signIn: 'Logga in',
        reasons: {
            account: {
                title: 'Få ut mer av dina turer',
                message:
                    'Med ett gratis konto får du offlinekartor, listor, positionsdelning, omdömen och foton.',
            },
            lists: {
                title: 'Spara dina favoritplatser',
                message:
                    'Logga in för att spara platser och leder i listor som också går att läsa utan nät.',
            },
            review: {
                title: 'Berätta hur det är här',
                message:
                    'Logga in för att skriva ett omdöme. Du kan ändra eller radera det senare.',
            },
            photo: {
                title: 'Visa hur det ser ut här',
                message: 'Logga in för att lägga till foton. Du kan radera dem senare.',
            },
            offline: {
                title: 'Ta kartan med dig',
                message: 'Logga in för att ladda ner områden som fungerar utan nät.',
            },
            sharing: {
                title: 'Låt någon veta var du är',
                message: 'Logga in för att dela din position med en länk, så länge du vill.',
            },
            expired: {
                title: 'Logga in på nytt',
                message:
                    'Dina nedladdningar, listor och allt som väntar på att skickas finns kvar i telefonen.',
            },
        },
        email: {
            label: 'E-postadress',
            hint: 'Vi skickar en sexsiffrig kod. Inget lösenord behövs.',
            privacy:
                'Ny här? När du loggar in skapas ett gratis konto. Andra användare ser aldrig din adress.',
            invalid: 'Kontrollera adressen. Den ska se ut som namn@example.com.',
            offline: 'Du är offline. Inloggningen kräver nät.',
            send: 'Skicka kod',
        },
        code: {
            title: 'Kolla din e-post',
            message: 'Vi skickade en kod till {{email}}.',
            label: 'Sexsiffrig kod',
            hint: 'Gäller i 10 minuter. Titta också i skräpposten.',
            incomplete: 'Skriv in alla sex siffror.',
            confirm: 'Fortsätt',
            resend: 'Skicka en ny kod',
            resendIn: 'Ny kod om {{seconds}} s',
            resent: 'En ny kod är på väg',
            changeEmail: 'Använd en annan adress',
        },
        profile: {
            addName: 'Lägg till ditt namn',
            editName: 'Ändra namn',
            nameLabel: 'Visningsnamn',
            nameHint:
                'Visas vid dina omdömen och foton. Lämna det tomt för att synas som ”Vandrare”.',
            memberSince: 'Gick med {{date}}',
        },
        language: 'Språk',
        appearance: { title: 'Utseende', system: 'Automatiskt', light: 'Ljust', dark: 'Mörkt' },
        shareLocation: 'Dela min position',
        reportMissing: 'Anmäl en plats som saknas',
        signOut: {
            action: 'Logga ut',
            title: 'Logga ut?',
            message: 'Dina listor och nedladdningar finns kvar när du loggar in igen.',
            waiting:
                'Något du lagt till har inte skickats ännu. Det sparas i telefonen och skickas när du loggar in igen.',
        },
        deletion: {
            action: 'Radera kontot',
            title: 'Radera ditt konto?',
            message:
                'Dina listor, omdömen, foton och offlineområden raderas, och positionsdelningen avslutas genast. Det går inte att ångra.',
            confirm: 'Radera för gott',
            done: 'Ditt konto har raderats',
        },
        credits: {
            title: 'Data och källor',
            gaps: {
                title: 'Stugor kan saknas',
                message:
                    'Stugor och vindskydd i nationalparkerna kan saknas på kartan. Kontrollera parkens egna uppgifter på luontoon.fi före turen.',
            },
            records: 'Platser och leder',
            retrieved: 'Hämtat {{date}}',
            notLoaded: 'Källorna visas när kartan har laddats.',
            providers: {
                lipas: 'Idrottsplatser: Lipas.fi, Tillstånds- och tillsynsverket, CC BY 4.0',
                sample: 'Exempeldata. Platserna finns inte på riktigt.',
                openstreetmap: 'Vägar: © OpenStreetMaps bidragsgivare, ODbL',
            },
            baseMap: 'Karta och ortnamn',
            mapbox: {
                title: '© Mapbox',
                subtitle: 'Bakgrundskarta',
            },
            openStreetMap: {
                title: '© OpenStreetMaps bidragsgivare',
                subtitle: 'Kartdata, ODbL',
            },
            placeNames: {
                title: 'Statistikcentralen och GeoNames',
                subtitle: 'Kommuner och landskap, CC BY 4.0',
            },
        },
        errors: {
            unauthorized: 'Logga in på nytt.',
            code_wrong: 'Koden stämmer inte. Kontrollera det senaste meddelandet.',
            code_expired: 'Koden gäller inte längre. Be om en ny.',
            mail_failed: 'Vi kunde inte skicka meddelandet. Kontrollera adressen och försök igen.',
        },
    },
});
