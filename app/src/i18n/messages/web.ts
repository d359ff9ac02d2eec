import { defineMessages } from '../defineMessages';

export const web = defineMessages({
    en: {
        title: 'Tuvalle',
        tagline: 'The huts, fire sites and trails of Finland on one map.',
        appTitle: 'Take it with you',
        appMessage: 'These are in the Tuvalle app for iPhone and Android, with a free account:',
        features: {
            offline: 'Maps that work with no network',
            follow: 'Following a route, with a warning if you stray',
            share: 'Your live location for those at home',
            lists: 'Lists, reviews and photos',
        },
        saveInApp: 'Save to list',
        followInApp: 'Follow in the app',
        contributeInApp: 'Add a review or photo in the app',
    },
    fi: {
        title: 'Tuvalle',
        tagline: 'Suomen tuvat, tulipaikat ja reitit yhdellä kartalla.',
        appTitle: 'Ota kartta mukaan',
        appMessage: 'Nämä löydät Tuvalle-sovelluksesta (iPhone ja Android) maksuttomalla tilillä:',
        features: {
            offline: 'Kartat, jotka toimivat ilman verkkoa',
            follow: 'Reitin seuranta ja varoitus, jos poikkeat reitiltä',
            share: 'Sijaintisi jakaminen kotiväelle',
            lists: 'Listat, arvostelut ja kuvat',
        },
        saveInApp: 'Tallenna listalle',
        followInApp: 'Seuraa sovelluksessa',
        contributeInApp: 'Lisää arvostelu tai kuva sovelluksessa',
    },
    sv: {
        title: 'Tuvalle',
        tagline: 'Finlands stugor, eldplatser och leder på en karta.',
        appTitle: 'Ta med kartan ut',
        appMessage: 'Det här finns i Tuvalle-appen för iPhone och Android, med ett gratis konto:',
        features: {
            offline: 'Kartor som fungerar utan nät',
            follow: 'Följ en led, med varning om du går fel',
            share: 'Din position i realtid för dem där hemma',
            lists: 'Listor, omdömen och bilder',
        },
        saveInApp: 'Spara i lista',
        followInApp: 'Följ i appen',
        contributeInApp: 'Lägg till omdöme eller bild i appen',
    },
});
