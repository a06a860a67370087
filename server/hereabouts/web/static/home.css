.home {
  display: grid;
  align-content: start;
  gap: 24px;
  max-width: 30rem;
  margin: 0 auto;
}

.illustration img {
  display: block;
  width: 100%;
  aspect-ratio: 390 / 315;
  border-radius: 22px;
  background: var(--surface-secondary);
}

.introduction {
  display: grid;
  gap: 20px;
}

.introduction .caption {
  margin-top: -8px;
  text-align: center;
}

.features {
  display: grid;
  gap: 14px;
  padding: 0;
  list-style: none;
}

.features li {
  display: flex;
  align-items: center;
  gap: 14px;
}

@media (min-width: 52rem) {
  .home {
    grid-template-columns: 1fr 1.15fr;
    align-content: center;
    align-items: center;
    gap: 56px;
    max-width: none;
  }
  .illustration {
    order: 1;
  }
  .introduction {
    justify-items: start;
    gap: 28px;
  }
  .introduction .caption {
    margin-top: -14px;
  }
}
