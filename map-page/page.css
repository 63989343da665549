html,
body,
#map {
  position: absolute;
  inset: 0;
  margin: 0;
  overflow: hidden;
  font:
    500 12px/1.2 'Figtree Medium',
    sans-serif;
  color: var(--ink);
  -webkit-user-select: none;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

.maplibregl-canvas {
  position: absolute;
  outline: none;
  touch-action: none;
  cursor: grab;
}

.overlay,
.overlay div {
  position: absolute;
  box-sizing: border-box;
  pointer-events: none;
}

.disc,
.halo,
.beam,
.handle {
  transform: translate(-50%, -50%);
  border-radius: 50%;
}

.disc {
  display: grid;
  place-items: center;
  border: 2.5px solid;
  box-shadow: 0 1px 4px #0007;
  font:
    700 13px/1 'Figtree Bold',
    sans-serif;
}

.disc.square {
  border-radius: 5px;
}

.disc:empty::after {
  content: '';
  width: 7px;
  height: 7px;
  border-radius: inherit;
  background: currentColor;
}

.caption {
  transform: translateX(-50%);
  max-width: 140px;
  padding: 2px 7px;
  border-radius: 9px;
  overflow: hidden;
  white-space: nowrap;
  text-overflow: ellipsis;
  background: var(--card);
  box-shadow: 0 1px 3px #0005;
}

.halo {
  border: 1px solid var(--walker);
  background: var(--walker);
  opacity: 0.16;
}

.beam {
  width: 76px;
  height: 76px;
  background: radial-gradient(closest-side, var(--walker) 25%, transparent);
  clip-path: polygon(50% 50%, 18% 0, 82% 0);
  opacity: 0.7;
}

.frame {
  border: 2.5px solid var(--start);
  background: var(--tint);
}

.handle {
  width: 24px;
  height: 24px;
  border: 4px solid var(--start);
  background: var(--card);
  box-shadow: 0 1px 4px #0007;
}

#footer {
  position: absolute;
  display: flex;
  flex-wrap: wrap-reverse;
  justify-content: space-between;
  align-items: flex-start;
  gap: 2px 8px;
  margin: 6px 10px;
  font-size: 10px;
  white-space: nowrap;
  pointer-events: none;
}

#footer > div {
  padding: 2px 5px;
  border-radius: 5px;
  background: var(--wash);
}

#scale::before {
  content: '';
  display: inline-block;
  box-sizing: border-box;
  width: var(--bar);
  height: 5px;
  margin: 0 5px 1px 0;
  border: 1.5px solid;
  border-top: 0;
}
