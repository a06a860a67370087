.spot {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 14px;
  max-width: 36rem;
  margin: 0 auto;
}

.media {
  position: relative;
  overflow: hidden;
  border-radius: 22px;
  background: var(--surface-secondary);
  isolation: isolate;
}

/* Fills the frame beside media that is too tall for the window, and shows while it loads. */
.media-backdrop {
  position: absolute;
  z-index: -1;
  width: 100%;
  height: 100%;
  object-fit: cover;
  filter: blur(32px) brightness(0.8);
  transform: scale(1.3);
}

.media a {
  display: block;
  border-radius: inherit;
  outline-offset: -2px;
  cursor: zoom-in;
}

.media a:focus-visible img {
  opacity: 0.8;
}

.media a img,
.media video {
  display: block;
  width: 100%;
  height: auto;
  min-height: 10rem;
  max-height: max(20rem, 100svh - 13rem);
  object-fit: contain;
}

.details {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 14px;
}

.author {
  display: flex;
  align-items: center;
  gap: 10px;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--accent-surface);
  color: var(--accent-foreground);
  font-size: 15px;
  font-weight: 600;
  object-fit: cover;
}

.spot-caption {
  overflow: hidden;
  white-space: pre-line;
}

.place {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 22px;
}

.place figcaption {
  padding: 12px 16px 14px;
}

.snapshot {
  position: relative;
  background: var(--surface-secondary);
}

.snapshot img {
  display: block;
  width: 100%;
  aspect-ratio: 2;
}

/* The icon's tip is at 22 of its 24 units, and belongs on the centre of the map. */
.pin {
  position: absolute;
  top: 50%;
  left: 50%;
  width: 30px;
  height: 30px;
  transform: translate(-50%, calc(-100% * 22 / 24));
  stroke: white;
  stroke-width: 2;
  paint-order: stroke;
  filter: drop-shadow(0 1px 2px rgb(0 0 0 / 30%));
}

.pin-photo {
  color: var(--photo);
}

.pin-video {
  color: var(--video);
}

@media (min-width: 52rem) {
  .spot {
    grid-template-columns: minmax(0, 1fr) 22.5rem;
    align-items: start;
    gap: 32px;
    max-width: none;
  }
  .details {
    gap: 20px;
  }
  .spot-caption {
    font-size: 1.0625rem;
  }
}
