/* MapLibreView sets the --inset variables to the edges that the app's own views cover. */
.tuvalle-map .maplibregl-ctrl-top-right {
    top: var(--inset-top);
}

.tuvalle-map .maplibregl-ctrl-bottom-left {
    bottom: var(--inset-bottom);
    left: var(--inset-left);
    max-width: calc(100% - var(--inset-left) - 72px);
}

.tuvalle-map .maplibregl-ctrl-bottom-left .maplibregl-ctrl {
    margin: 0 0 6px 12px;
    font:
        10px/16px DMSans-Medium,
        sans-serif;
    color: #264653;
}

.tuvalle-map .maplibregl-ctrl-attrib {
    border-radius: 4px;
    background: rgb(255 255 255 / 80%);
}

.tuvalle-map .maplibregl-ctrl-attrib a {
    text-decoration: underline;
}

.tuvalle-map .maplibregl-ctrl-scale {
    border-width: 0 0 2px;
    border-color: #264653;
    border-radius: 4px 4px 0 0;
}

.tuvalle-map .maplibregl-ctrl-group,
.tuvalle-map .maplibregl-ctrl-group button {
    width: 48px;
    height: 48px;
    border-radius: 24px;
}

.tuvalle-map[data-is-north-up='true'] .maplibregl-ctrl-group {
    display: none;
}
