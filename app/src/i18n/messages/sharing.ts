import { defineMessages } from '../defineMessages';

export const sharing = defineMessages({
    en: {
        title: 'Share location',
        isOn: 'Sharing your location',
        isOnButton: 'Location sharing is on',
        isClosing: 'Your link is not closed yet',
        intro: {
            title: 'Let someone follow along',
            message:
                'Anyone with the link sees your latest position and battery level, with no app. Your track is not saved, and you can stop at any time.',
        },
        duration: 'Share for',
        hours: '{{hours}} h',
        untilStopped: 'Until stopped',
        label: 'Who is it for? (optional)',
        labelPlaceholder: 'For example, Home',
        labelHint: 'Only you see this name.',
        create: 'Create link',
        createAnother: 'New link',
        createOffline: 'A new link needs a connection. Create it before you leave coverage.',
        activeLinks: 'Your links',
        pocketTitle: 'You can put the phone away',
        uploadInterval:
            'Your position is sent every minute, also with the screen locked, whenever there is a network.',
        uploadIntervalBatteryMode:
            'Battery mode sends your position every 5 minutes, whenever there is a network.',
        unnamed: 'Location link',
        endsAt: 'Ends {{time}} · {{duration}} left',
        tomorrowAt: 'tomorrow at {{time}}',
        todayAt: 'at {{time}}',
        lastUpload: 'Position sent {{time}}',
        noUpload: 'Waiting for the first position',
        offline: 'No connection. Your newest position is sent when it returns.',
        delayed: 'No recent position has got through. Tuvalle keeps trying.',
        remote: 'Started elsewhere. This phone does not send its position to this link.',
        share: 'Share',
        shareMessage: 'See where I am: {{url}}',
        copy: 'Copy link',
        stop: 'Stop',
        stopped: 'Sharing stopped. The link is closed.',
        stopQuestion: {
            title: 'Stop sharing?',
            message: 'The link stops showing your position and cannot be reopened.',
            confirm: 'Stop sharing',
        },
        stopping: {
            title: 'The link closes when you are back online',
            message:
                'Your position is no longer sent, but the link still shows the last one. Open Tuvalle when you have a connection again.',
        },
        permission: {
            hint: 'Tuvalle asks to use your location, also while the screen is locked.',
            title: 'Allow location all the time',
            explanation:
                'To keep the link up to date while your phone is in your pocket, Tuvalle needs your location in the background. Choose “Always” or “Allow all the time” next. The link gets your position only until sharing ends.',
            continue: 'Continue',
            blockedTitle: 'Sharing needs location all the time',
            blockedMessage:
                'Without it the link would freeze as soon as the screen locks. In Settings, set Location to “Always” or “Allow all the time”.',
        },
        taskFailed: {
            title: 'Your position is not being sent',
            message: 'The phone did not start location updates. Check that location is turned on.',
        },
        notification: {
            title: 'Sharing your location',
            body: 'People with your link can see where you are.',
            channelName: 'Location sharing',
        },
        errors: {
            share_session_expired: 'Sign in again to keep your links up to date or to close them.',
            share_limit: 'You can have 10 links at a time. Stop one first.',
            share_still_open:
                'Your location link is still open. Connect to the network so that it can be closed first.',
        },
    },
    fi: {
        title: 'Jaa sijainti',
        isOn: 'Sijaintiasi jaetaan',
        isOnButton: 'Sijainnin jakaminen on päällä',
        isClosing: 'Linkkiä ei ole vielä suljettu',
        intro: {
            title: 'Kerro, missä kuljet',
            message:
                'Linkin saaja näkee viimeisimmän sijaintisi ja akun varauksen ilman sovellusta. Reittiäsi ei tallenneta, ja voit lopettaa milloin vain.',
        },
        duration: 'Jakamisen kesto',
        hours: '{{hours}} h',
        untilStopped: 'Kunnes lopetan',
        label: 'Kenelle? (valinnainen)',
        labelPlaceholder: 'Esimerkiksi Kotiväki',
        labelHint: 'Nimi näkyy vain sinulle.',
        create: 'Luo linkki',
        createAnother: 'Uusi linkki',
        createOffline: 'Uusi linkki vaatii verkkoyhteyden. Luo se ennen katvealuetta.',
        activeLinks: 'Omat linkit',
        pocketTitle: 'Voit laittaa puhelimen taskuun',
        uploadInterval:
            'Sijaintisi lähetetään minuutin välein aina, kun verkkoa on, myös näytön ollessa lukittuna.',
        uploadIntervalBatteryMode:
            'Virransäästötilassa sijaintisi lähetetään 5 minuutin välein aina, kun verkkoa on.',
        unnamed: 'Sijaintilinkki',
        endsAt: 'Päättyy {{time}} · {{duration}} jäljellä',
        tomorrowAt: 'huomenna klo\u00A0{{time}}',
        todayAt: 'klo\u00A0{{time}}',
        lastUpload: 'Sijainti lähetetty {{time}}',
        noUpload: 'Odotetaan ensimmäistä sijaintia',
        offline: 'Ei yhteyttä. Uusin sijaintisi lähetetään, kun yhteys palaa.',
        delayed: 'Tuoretta sijaintia ei ole saatu lähetettyä. Tuvalle yrittää yhä.',
        remote: 'Aloitettu muualla. Tämä puhelin ei lähetä sijaintiaan tähän linkkiin.',
        share: 'Jaa',
        shareMessage: 'Katso, missä kuljen: {{url}}',
        copy: 'Kopioi linkki',
        stop: 'Lopeta',
        stopped: 'Jakaminen lopetettu. Linkki on suljettu.',
        stopQuestion: {
            title: 'Lopetetaanko jakaminen?',
            message: 'Linkki ei enää näytä sijaintiasi, eikä sitä voi avata uudelleen.',
            confirm: 'Lopeta jakaminen',
        },
        stopping: {
            title: 'Linkki sulkeutuu, kun yhteys palaa',
            message:
                'Sijaintiasi ei enää lähetetä, mutta viimeisin näkyy yhä linkissä. Avaa Tuvalle, kun olet taas verkossa.',
        },
        permission: {
            hint: 'Tuvalle pyytää lupaa käyttää sijaintiasi myös näytön ollessa lukittuna.',
            title: 'Salli sijainti aina',
            explanation:
                'Jotta linkki pysyy ajan tasalla puhelimen ollessa taskussa, Tuvalle tarvitsee sijaintisi taustalla. Valitse seuraavaksi ”Aina” tai ”Salli aina”. Linkki saa sijaintisi vain jakamisen ajan.',
            continue: 'Jatka',
            blockedTitle: 'Jakaminen vaatii sijaintiluvan ”Aina”',
            blockedMessage:
                'Ilman sitä linkki lakkaisi päivittymästä heti, kun näyttö lukittuu. Valitse asetuksissa sijainnille ”Aina” tai ”Salli aina”.',
        },
        taskFailed: {
            title: 'Sijaintiasi ei lähetetä',
            message: 'Puhelin ei käynnistänyt paikannusta. Tarkista, että sijainti on päällä.',
        },
        notification: {
            title: 'Sijaintiasi jaetaan',
            body: 'Linkin saaneet näkevät, missä olet.',
            channelName: 'Sijainnin jakaminen',
        },
        errors: {
            share_session_expired:
                'Kirjaudu uudelleen, jotta linkkisi päivittyvät tai voit sulkea ne.',
            share_limit: 'Linkkejä voi olla kerrallaan 10. Lopeta ensin jokin niistä.',
            share_still_open:
                'Sijaintilinkkisi on yhä auki. Yhdistä verkkoon, jotta se voidaan ensin sulkea.',
        },
    },
    sv: {
        title: 'Dela position',
        isOn: 'Din position delas',
        isOnButton: 'Positionsdelning är på',
        isClosing: 'Länken är inte stängd än',
        intro: {
            title: 'Låt någon följa din tur',
            message:
                'Den som har länken ser din senaste position och batterinivå, utan app. Ditt spår sparas inte och du kan sluta när du vill.',
        },
        duration: 'Dela i',
        hours: '{{hours}} h',
        untilStopped: 'Tills jag slutar',
        label: 'Till vem? (valfritt)',
        labelPlaceholder: 'Till exempel Familjen',
        labelHint: 'Bara du ser namnet.',
        create: 'Skapa länk',
        createAnother: 'Ny länk',
        createOffline: 'En ny länk kräver anslutning. Skapa den medan du har täckning.',
        activeLinks: 'Dina länkar',
        pocketTitle: 'Du kan lägga undan telefonen',
        uploadInterval:
            'Din position skickas varje minut när det finns täckning, även med låst skärm.',
        uploadIntervalBatteryMode:
            'I batterisparläget skickas din position var femte minut när det finns täckning.',
        unnamed: 'Positionslänk',
        endsAt: 'Slutar {{time}} · {{duration}} kvar',
        tomorrowAt: 'i morgon kl.\u00A0{{time}}',
        todayAt: 'kl.\u00A0{{time}}',
        lastUpload: 'Position skickad {{time}}',
        noUpload: 'Väntar på den första positionen',
        offline: 'Ingen anslutning. Din nyaste position skickas när den är tillbaka.',
        delayed: 'Ingen färsk position har gått fram. Tuvalle fortsätter försöka.',
        remote: 'Startad på annat håll. Den här telefonen skickar inte sin position till länken.',
        share: 'Dela',
        shareMessage: 'Se var jag är: {{url}}',
        copy: 'Kopiera länken',
        stop: 'Sluta',
        stopped: 'Delningen har avslutats. Länken är stängd.',
        stopQuestion: {
            title: 'Sluta dela?',
            message: 'Länken slutar visa din position och kan inte öppnas igen.',
            confirm: 'Sluta dela',
        },
        stopping: {
            title: 'Länken stängs när du har anslutning igen',
            message:
                'Din position skickas inte längre, men länken visar ännu den senaste. Öppna Tuvalle när du har täckning igen.',
        },
        permission: {
            hint: 'Tuvalle ber om att få använda din position, även när skärmen är låst.',
            title: 'Tillåt alltid platsåtkomst',
            explanation:
                'För att länken ska uppdateras med telefonen i fickan behöver Tuvalle din position i bakgrunden. Välj ”Alltid” eller ”Tillåt alltid” i nästa steg. Länken får din position bara så länge du delar.',
            continue: 'Fortsätt',
            blockedTitle: 'Delning kräver platsåtkomsten ”Alltid”',
            blockedMessage:
                'Annars slutar länken uppdateras så fort skärmen låses. Välj ”Alltid” eller ”Tillåt alltid” för Plats i Inställningar.',
        },
        taskFailed: {
            title: 'Din position skickas inte',
            message: 'Telefonen startade inte positioneringen. Kontrollera att Plats är på.',
        },
        notification: {
            title: 'Din position delas',
            body: 'De som har din länk ser var du är.',
            channelName: 'Positionsdelning',
        },
        errors: {
            share_session_expired: 'Logga in igen för att uppdatera eller stänga dina länkar.',
            share_limit: 'Du kan ha 10 länkar åt gången. Avsluta en av dem först.',
            share_still_open:
                'Din positionslänk är fortfarande öppen. Anslut till nätet så att den kan stängas först.',
        },
    },
});
