import { defineMessages } from '../defineMessages';

export const reports = defineMessages({
    en: {
        title: {
            place: 'Report issue',
            review: 'Report review',
            photo: 'Report photo',
        },
        intro: {
            missing:
                'Know a lean-to, a hut or another spot that is not on the map? Show us where it is.',
            content:
                'We check every report, and hide content that is offensive, misleading or about someone’s private life. The author is not told who reported it.',
        },
        question: 'What is the issue?',
        types: {
            wrong_info: 'Wrong information',
            closed: 'Closed or gone',
            missing_place: 'Missing place',
        },
        textLabel: {
            wrong_info: 'What should it say?',
            closed: 'What did you see? (optional)',
            missing_place: 'What is there?',
            inappropriate: 'What is wrong with it? (optional)',
        },
        placeholder: {
            wrong_info: 'For example: firewood is no longer supplied',
            closed: 'For example: the roof has fallen in',
            missing_place: 'Its name, what it is, and who looks after it',
            inappropriate: 'For example: it is an advertisement',
        },
        textRequired: 'Write a few words, so that we can check it.',
        pin: {
            choose: 'Mark it on the map',
            move: 'Move the pin',
            required: 'Mark where the place is.',
            title: 'Where is it?',
            confirm: 'Place the pin here',
            locate: 'Go to my position',
            ready: 'Move the map until the pin is on the spot.',
            tooFar: 'Zoom in to place the pin exactly.',
            outside: 'The place must be in Finland.',
            denied: 'Location is not allowed. Move the map by hand.',
            unavailable: 'Your position was not found. Move the map by hand.',
        },
        send: 'Send report',
        thanks: 'Thank you',
        done: 'Done',
        sent: {
            title: 'Report sent',
            message: 'We will look into it. You are making the map better for the next hiker.',
        },
        queued: {
            title: 'Report saved',
            message: 'It is kept on your phone and sent as soon as it gets through.',
        },
    },
    fi: {
        title: {
            place: 'Ilmoita virheestä',
            review: 'Ilmoita arvostelusta',
            photo: 'Ilmoita kuvasta',
        },
        intro: {
            missing:
                'Tiedätkö laavun, tuvan tai muun kohteen, joka puuttuu kartalta? Näytä, missä se on.',
            content:
                'Tarkistamme jokaisen ilmoituksen ja piilotamme loukkaavan, harhaanjohtavan tai yksityisyyttä rikkovan sisällön. Tekijä ei saa tietää ilmoittajaa.',
        },
        question: 'Mistä on kyse?',
        types: {
            wrong_info: 'Väärä tieto',
            closed: 'Suljettu tai purettu',
            missing_place: 'Puuttuva kohde',
        },
        textLabel: {
            wrong_info: 'Mikä on oikea tieto?',
            closed: 'Mitä näit? (valinnainen)',
            missing_place: 'Mikä kohde siellä on?',
            inappropriate: 'Mikä siinä on vialla? (valinnainen)',
        },
        placeholder: {
            wrong_info: 'Esimerkiksi: puuhuolto on loppunut',
            closed: 'Esimerkiksi: katto on romahtanut',
            missing_place: 'Nimi, millainen kohde on ja kuka sitä hoitaa',
            inappropriate: 'Esimerkiksi: se on mainos',
        },
        textRequired: 'Kirjoita muutama sana, jotta voimme tarkistaa asian.',
        pin: {
            choose: 'Merkitse kartalle',
            move: 'Siirrä merkkiä',
            required: 'Merkitse kohteen sijainti.',
            title: 'Missä se on?',
            confirm: 'Merkitse tähän',
            locate: 'Siirry sijaintiini',
            ready: 'Siirrä karttaa, kunnes merkki on kohdallaan.',
            tooFar: 'Lähennä karttaa, jotta merkki osuu tarkasti.',
            outside: 'Kohteen pitää olla Suomessa.',
            denied: 'Sijaintilupa puuttuu. Siirrä karttaa käsin.',
            unavailable: 'Sijaintiasi ei löytynyt. Siirrä karttaa käsin.',
        },
        send: 'Lähetä ilmoitus',
        thanks: 'Kiitos',
        done: 'Valmis',
        sent: {
            title: 'Ilmoitus lähetetty',
            message: 'Tarkistamme asian. Autat seuraavaa retkeilijää.',
        },
        queued: {
            title: 'Ilmoitus tallennettu',
            message: 'Se säilyy puhelimessa ja lähtee heti, kun yhteys toimii.',
        },
    },
    sv: {
        title: {
            place: 'Anmäl ett fel',
            review: 'Anmäl omdömet',
            photo: 'Anmäl fotot',
        },
        intro: {
            missing:
                'Känner du till ett vindskydd, en stuga eller en annan plats som saknas på kartan? Visa var den ligger.',
            content:
                'Vi granskar varje anmälan och döljer innehåll som är kränkande, vilseledande eller rör någons privatliv. Skribenten får inte veta vem som anmälde.',
        },
        question: 'Vad gäller det?',
        types: {
            wrong_info: 'Fel uppgifter',
            closed: 'Stängd eller borta',
            missing_place: 'Plats som saknas',
        },
        textLabel: {
            wrong_info: 'Vad borde det stå?',
            closed: 'Vad såg du? (valfritt)',
            missing_place: 'Vad finns där?',
            inappropriate: 'Vad är fel med det? (valfritt)',
        },
        placeholder: {
            wrong_info: 'Till exempel: det finns inte längre någon ved',
            closed: 'Till exempel: taket har rasat',
            missing_place: 'Namn, vad det är och vem som sköter platsen',
            inappropriate: 'Till exempel: det är reklam',
        },
        textRequired: 'Skriv några ord, så att vi kan kontrollera saken.',
        pin: {
            choose: 'Markera på kartan',
            move: 'Flytta nålen',
            required: 'Markera var platsen ligger.',
            title: 'Var ligger den?',
            confirm: 'Sätt nålen här',
            locate: 'Gå till min position',
            ready: 'Flytta kartan tills nålen står rätt.',
            tooFar: 'Zooma in för att sätta nålen exakt.',
            outside: 'Platsen måste ligga i Finland.',
            denied: 'Platsåtkomst saknas. Flytta kartan för hand.',
            unavailable: 'Din position hittades inte. Flytta kartan för hand.',
        },
        send: 'Skicka anmälan',
        thanks: 'Tack',
        done: 'Klar',
        sent: {
            title: 'Anmälan skickad',
            message: 'Vi undersöker saken. Du gör kartan bättre för nästa vandrare.',
        },
        queued: {
            title: 'Anmälan sparad',
            message: 'Den sparas i telefonen och skickas så snart det går.',
        },
    },
});
