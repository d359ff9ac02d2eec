import { drawIcon } from './icons';

/** Constant markup. Texts are filled in through `data-text`, and labels through `data-label`. */
export const MARKUP = `
<header>
    <a class="brand" href="/"><img src="/viewer/icon.svg" alt="">Tuvalle</a>
    <select id="language" data-label="language">
        <option value="fi" lang="fi">Suomi</option>
        <option value="sv" lang="sv">Svenska</option>
        <option value="en" lang="en">English</option>
    </select>
</header>
<main>
    <section id="empty" class="empty">
        <div class="disc">
            ${drawIcon('signal')}${drawIcon('flag')}
        </div>
        <h1 data-text="status" aria-live="polite"></h1>
        <p data-text="statusHint"></p>
        <a class="explore" href="/" data-text="explore"></a>
    </section>
    <div id="position" class="position">
        <section class="panel">
            <p class="status" role="status" data-text="status"></p>
            <div>
                <h1 data-text="age"></h1>
                <p class="secondary" data-text="time"></p>
            </div>
            <p class="hint" data-text="statusHint"></p>
            <dl>
                <div><dt data-text="accuracy"></dt><dd data-text="accuracyValue"></dd></div>
                <div id="battery"><dt data-text="battery"></dt><dd data-text="batteryValue"></dd></div>
                <div><dt data-text="expiry"></dt><dd data-text="expiryValue"></dd></div>
            </dl>
            <div class="coordinates">
                ${drawIcon('pin')}
                <div>
                    <strong id="coordinates" data-text="coordinates"></strong>
                    <p class="caption" aria-live="polite" data-text="coordinatesHint"></p>
                </div>
                <button id="copy" data-label="copy">${drawIcon('copy')}</button>
            </div>
        </section>
        <div id="map-area" class="map-area" data-state="loading">
            <div id="map" class="tuvalle-map"></div>
            <div class="map-message">
                ${drawIcon('map')}
                <p class="map-loading" data-text="mapLoading"></p>
                <p class="map-failed" data-text="mapFailed"></p>
            </div>
            <div class="map-buttons">
                <button id="zoom-in" data-label="zoomIn">${drawIcon('plus')}</button>
                <button id="zoom-out" data-label="zoomOut">${drawIcon('minus')}</button>
                <button id="recenter" data-label="recenter">${drawIcon('crosshair')}</button>
            </div>
        </div>
    </div>
</main>`;

export function getElement(id: string): HTMLElement {
    return document.getElementById(id)!;
}

export function fillTexts(texts: Record<string, string>): void {
    document.querySelectorAll<HTMLElement>('[data-text]').forEach((element) => {
        const text = texts[element.dataset.text!] ?? '';
        // Rewriting an unchanged text would clear a selection and repeat an announcement.
        if (element.textContent !== text) {
            element.textContent = text;
        }
    });
    document
        .querySelectorAll<HTMLElement>('[data-label]')
        .forEach((element) => element.setAttribute('aria-label', texts[element.dataset.label!]));
}
