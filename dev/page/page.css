.page {
  --bezel: light-dark(#1d2526, #394344);
  display: grid;
  grid-template:
    'masthead guide guide' auto
    'around handset mac' minmax(0, 1fr)
    / 344px 392px minmax(0, 1fr);
  gap: 14px 20px;
  max-width: 1560px;
  height: clamp(680px, 100vh, 960px);
  margin: 0 auto;
  padding: 14px 20px 18px;
}

.masthead {
  display: flex;
  grid-area: masthead;
  align-items: center;
  gap: 12px;
}

.masthead h1 {
  margin: 0;
  font-size: 20px;
  font-weight: 600;
}

.guide {
  display: flex;
  grid-area: guide;
  min-height: 44px;
  padding: 6px 16px 6px 8px;
  border-radius: 22px;
  background: var(--secondaryContainer);
  color: var(--onSecondaryContainer);
}

.guide output {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 15px;
}

.guide strong {
  flex: none;
  padding: 7px 12px;
  border-radius: 15px;
  background: var(--primary);
  color: var(--onPrimary);
  font-size: 13px;
  font-weight: 600;
}

.around {
  display: flex;
  flex-direction: column;
  grid-area: around;
  gap: 8px;
  overflow: auto;
  scrollbar-width: thin;
}

.around h2 {
  margin: 4px 14px 0;
  color: var(--primary);
  font-size: 14px;
  font-weight: 600;
}

.around .card:last-child {
  flex-grow: 1;
}

.switches,
.extras {
  display: grid;
  grid-template-columns: 1fr 1fr;
}

.switches {
  column-gap: 24px;
}

.extras {
  justify-items: start;
  margin: -2px -4px -6px;
}

.files {
  max-height: 120px;
  overflow: auto;
}

.page .files:empty {
  display: none;
}

.handset {
  grid-area: handset;
  padding: 10px;
  border-radius: 40px;
  background: var(--bezel);
}

.handset iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 30px;
  background: var(--surface);
}

@media (width < 1140px) {
  .page {
    grid-template:
      'masthead masthead' auto
      'guide guide' auto
      'around handset' 800px
      'mac mac' auto
      / minmax(0, 1fr) 392px;
    max-width: 860px;
    height: auto;
  }

  .guide {
    position: sticky;
    top: 6px;
    z-index: 1;
  }
}

@media (width < 780px) {
  .page {
    grid-template: 'masthead' 'guide' 'handset' 720px 'around' 'mac' / minmax(0, 1fr);
    max-width: 440px;
    padding-inline: 8px;
  }
}
