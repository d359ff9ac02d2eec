@import 'maplibre-gl/dist/maplibre-gl.css';
@import '../src/map/ornaments.css';

.position-marker::before,
.position-marker::after {
    content: '';
    position: absolute;
    border-radius: 50%;
    transform: translate(-50%, -50%);
    background: var(--markerColor);
}

/* The accuracy circle. */
.position-marker::before {
    width: var(--diameter);
    height: var(--diameter);
    opacity: 0.2;
}

.position-marker::after {
    width: 20px;
    height: 20px;
    border: 4px solid var(--halo);
    box-shadow: var(--shadow);
}

.position-marker {
    --markerColor: var(--label);
    pointer-events: none;
}

[data-status='live'] .position-marker {
    --markerColor: var(--position);
}

@media (prefers-color-scheme: dark) {
    .maplibregl-map {
        background: var(--nightShade);
    }

    .maplibregl-canvas {
        opacity: 0.55;
    }
}
