import { selectLanguage } from '@tuvalle/app/src/domain/language';

import { watchShare } from './connection';
import { createLazyMap } from './mapLoader';
import { fillTexts, getElement, MARKUP } from './markup';
import { MESSAGES } from './messages';
import { getFix, getStatus, type ShareView } from './share';
import { buildTexts } from './texts';

const RENDER_INTERVAL_MS = 1_000;
const COPY_RESULT_DURATION_MS = 3_000;
const LOW_BATTERY_LEVEL = 0.15;

let share: ShareView = JSON.parse(document.body.dataset.share!);
let language = selectLanguage([document.documentElement.lang]);
let isConnected = true;
let copyResult: 'copied' | 'copyFailed' | null = null;

// Ages and the expiry are measured by the server's clock, because the reader's may be wrong.
const { serverTime } = document.querySelector('main')!.dataset;
const clockOffsetMs = serverTime ? Number(serverTime) - Date.now() : 0;

delete document.body.dataset.share;
document.body.innerHTML = MARKUP;
const showOnMap = createLazyMap(() => MESSAGES[language].map);

function renderPage(): void {
    const now = Date.now() + clockOffsetMs;
    const messages = MESSAGES[language];
    const status = getStatus(share, isConnected, now);
    const fix = status === 'ended' ? null : getFix(share);

    document.documentElement.lang = language;
    document.title = `${status === 'ended' ? messages.ended : messages.title} · Tuvalle`;
    document.body.dataset.status = status;
    getElement('empty').hidden = fix !== null;
    getElement('position').hidden = fix === null;
    getElement('battery').classList.toggle('low', (share.batteryLevel ?? 1) <= LOW_BATTERY_LEVEL);
    fillTexts({
        ...buildTexts(share, status, now, messages),
        ...(copyResult && { coordinatesHint: messages[copyResult] }),
    });
    showOnMap(fix);
}

async function copyCoordinates(): Promise<void> {
    try {
        await navigator.clipboard.writeText(getElement('coordinates').textContent);
        copyResult = 'copied';
    } catch {
        copyResult = 'copyFailed';
    }
    renderPage();
    window.setTimeout(() => (copyResult = null), COPY_RESULT_DURATION_MS);
}

const languageSelect = getElement('language') as HTMLSelectElement;
languageSelect.value = language;
languageSelect.onchange = () => {
    language = selectLanguage([languageSelect.value]);
    renderPage();
};
getElement('copy').onclick = copyCoordinates;

renderPage();
if (share.state === 'active') {
    window.setInterval(renderPage, RENDER_INTERVAL_MS);
    watchShare(`${location.origin.replace('http', 'ws')}${location.pathname}/live`, {
        onView: (view) => {
            share = view;
            isConnected = true;
            renderPage();
        },
        onDisconnect: () => {
            isConnected = false;
            renderPage();
        },
    });
}
