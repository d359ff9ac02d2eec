/* build.ts declares the colour variables from the app's theme. */
@import './panel.css';

@font-face {
    font-family: 'DM Sans';
    font-display: swap;
    src: url('@expo-google-fonts/dm-sans/400Regular/DMSans_400Regular.ttf');
}

@font-face {
    font-family: 'DM Sans';
    font-weight: 700;
    font-display: swap;
    src: url('@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf');
}

* {
    box-sizing: border-box;
    margin: 0;
}

[hidden] {
    display: none !important;
}

body {
    --shadow: 0 2px 8px rgb(13 14 14 / 22%);
    --inset-left: 0px;
    --inset-bottom: 20px;
    font:
        1rem/1.375 'DM Sans',
        system-ui,
        sans-serif;
    color: var(--text);
    background: var(--page);
}

h1 {
    font-size: 1.5rem;
    line-height: 1.25;
}

:focus-visible {
    outline: 3px solid var(--positiveFill);
    outline-offset: 2px;
}

button {
    display: grid;
    flex: none;
    place-items: center;
    width: 48px;
    height: 48px;
    padding: 0;
    border: 0;
    border-radius: 12px;
    color: var(--heading);
    background: var(--fill);
    cursor: pointer;
}

button:active,
a:active {
    opacity: 0.7;
}

.icon {
    flex: none;
    width: 24px;
    height: 24px;
    fill: none;
    stroke: currentColor;
    stroke-width: 2;
    stroke-linecap: round;
    stroke-linejoin: round;
}

header {
    position: absolute;
    z-index: 2;
    inset: max(12px, env(safe-area-inset-top)) 12px auto;
    display: flex;
    justify-content: space-between;
    pointer-events: none;
}

header > * {
    min-height: 48px;
    padding: 0 12px;
    border: 0;
    border-radius: 12px;
    font: inherit;
    color: var(--heading);
    background: var(--card);
    box-shadow: var(--shadow);
    pointer-events: auto;
}

/* The browser draws the arrow at the edge of the padding box. */
header > select {
    border-right: 10px solid transparent;
}

.brand {
    display: flex;
    align-items: center;
    gap: 8px;
    padding-left: 8px;
    font-size: 1.125rem;
    font-weight: 700;
    text-decoration: none;
}

.brand img {
    width: 32px;
    height: 32px;
}

.empty {
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    gap: 12px;
    max-width: 25rem;
    min-height: 100dvh;
    margin: auto;
    padding: 80px 20px;
    text-align: center;
}

.empty p {
    text-wrap: balance;
    color: var(--secondaryText);
}

.disc {
    display: grid;
    place-items: center;
    width: 88px;
    height: 88px;
    margin-bottom: 28px;
    border-radius: 50%;
    color: var(--onChrome);
    background: var(--positiveFill);
    box-shadow: 0 0 0 16px color-mix(in srgb, var(--positiveFill) 18%, transparent);
}

.disc .icon {
    width: 44px;
    height: 44px;
}

[data-status='ended'] .disc {
    --positiveFill: var(--chrome);
}

[data-status='ended'] .signal-icon,
body:not([data-status='ended']) :is(.flag-icon, .explore) {
    display: none;
}

.explore {
    margin-top: 12px;
    padding: 13px 24px;
    border-radius: 12px;
    font-weight: 700;
    color: var(--onPrimary);
    background: var(--primary);
    text-decoration: none;
}

.position {
    display: flex;
    flex-direction: column-reverse;
    min-height: 100dvh;
}

.map-area {
    position: relative;
    flex: 1;
    min-height: 280px;
    /* The map continues under the rounded corners of the panel. */
    margin-bottom: -20px;
    isolation: isolate;
}

#map,
.map-message {
    position: absolute;
    inset: 0;
}

.map-message {
    display: grid;
    place-content: center;
    justify-items: center;
    gap: 8px;
    padding: 40px;
    color: var(--secondaryText);
    text-align: center;
}

.map-buttons {
    position: absolute;
    right: 12px;
    bottom: calc(var(--inset-bottom) + 12px);
    display: grid;
    gap: 8px;
}

.map-buttons button {
    color: var(--onChrome);
    background: var(--chrome);
    box-shadow: var(--shadow);
}

.map-area:not([data-state='ready']) :is(#map, .map-buttons) {
    visibility: hidden;
}

[data-state='ready'] .map-message,
[data-state='loading'] .map-failed,
[data-state='failed'] .map-loading {
    display: none;
}
