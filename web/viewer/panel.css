.panel {
    z-index: 1;
    display: grid;
    gap: 12px;
    padding: 20px 20px max(16px, env(safe-area-inset-bottom));
    border-radius: 20px 20px 0 0;
    background: var(--card);
    box-shadow: var(--shadow);
}

.status {
    display: flex;
    align-items: center;
    justify-self: start;
    gap: 8px;
    padding: 5px 12px;
    border-radius: 16px;
    font-size: 0.8125rem;
    font-weight: 700;
    color: var(--warning);
    background: var(--warningSurface);
}

.status::before {
    content: '';
    width: 8px;
    height: 8px;
    border-radius: 50%;
    background: currentColor;
}

[data-status='live'] .status {
    color: var(--positive);
    background: var(--positiveSurface);
}

.secondary,
.caption,
.hint,
dt {
    color: var(--secondaryText);
}

.caption,
.hint,
dt {
    font-size: 0.8125rem;
}

.hint:empty {
    display: none;
}

dl {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
}

dl > div {
    flex: auto;
    padding: 8px 12px;
    border-radius: 12px;
    background: var(--fill);
}

dd {
    font-weight: 700;
}

dl > .low {
    color: var(--danger);
    background: var(--dangerSurface);
}

.coordinates {
    display: flex;
    align-items: center;
    gap: 12px;
}

.coordinates > div {
    flex: 1;
}

.coordinates strong {
    user-select: all;
}

@media (min-width: 720px) {
    .panel {
        position: absolute;
        top: 72px;
        left: 12px;
        width: 24rem;
        max-height: calc(100dvh - 140px);
        overflow-y: auto;
        border-radius: 12px;
    }

    .position .map-area {
        --inset-bottom: 0px;
        margin-bottom: 0;
    }
}
