.mac {
  display: flex;
  flex-direction: column;
  grid-area: mac;
  overflow: hidden;
  border: 8px solid var(--bezel);
  border-radius: 22px;
  background: linear-gradient(150deg, var(--secondaryContainer), var(--tertiaryContainer)) padding-box;
  container-type: inline-size;
}

.menu-bar {
  padding: 3px 8px 3px 14px;
  background: color-mix(in srgb, var(--surface) 75%, transparent);
}

.menu-bar h2 {
  margin: 0 6px 0 0;
  font-size: 14px;
}

.menu-bar output {
  flex: auto;
}

.refusal {
  margin: 0;
  padding: 8px 14px;
  background: var(--errorContainer);
  color: var(--onErrorContainer);
}

.desktop {
  display: grid;
  flex: 1;
  grid-template-columns: 1fr 1fr;
  grid-template-rows: repeat(2, minmax(min-content, auto)) min-content;
  grid-auto-rows: min-content;
  gap: 12px;
  padding: 12px;
  overflow: auto;
  scrollbar-width: thin;
  transition: opacity 0.3s;
}

.desktop[inert] {
  opacity: 0.35;
}

.desktop .card {
  border-radius: 12px;
  background: var(--surface);
}

.desktop .card:last-child:nth-child(odd) {
  grid-column: 1 / -1;
}

/* A window's title bar, with its three buttons at rest. */
.desktop h3 {
  margin: -12px -14px 2px;
  padding: 8px 14px 8px 66px;
  border-bottom: 1px solid var(--outlineVariant);
  position: relative;
  font-size: 13px;
}

.desktop h3::before {
  content: '';
  position: absolute;
  inset: 0 auto 0 10px;
  width: 45px;
  background: radial-gradient(circle, var(--outlineVariant) 4.5px, transparent 5px) 0 / 15px;
}

.desktop h4 {
  margin: 4px 0 0;
  font-size: 13px;
  font-weight: 600;
}

.desktop .card > .button {
  align-self: start;
}

.desktop output.clip {
  flex: 1 0 66px;
  max-height: none;
  contain: size;
  font-size: 16px;
}

.centred {
  flex: 1;
  align-items: center;
  justify-content: center;
  text-align: center;
}

.centred > .icon {
  color: var(--primary);
}

.qr {
  width: 168px;
  height: 168px;
  border-radius: 10px;
}

.digits {
  color: var(--onSurface);
  font-size: 20px;
  font-weight: 600;
  letter-spacing: 1px;
  user-select: all;
}

.desktop .drop-zone {
  justify-content: center;
  min-height: 64px;
  border: 1.5px dashed var(--outline);
  border-radius: 10px;
  color: var(--primary);
  font-weight: 500;
}

.desktop .drop-zone:hover {
  background: var(--surfaceContainer);
}

.line-form {
  width: 100%;
}

.address {
  overflow-wrap: anywhere;
}

@container (width < 500px) {
  .desktop {
    grid-template-columns: 1fr;
  }
}
